// Money is a decimal string with two decimals, computed in whole hundredths.

export const MONEY_DECIMALS = 2;
/** Enough for rates such as 8.875%. */
export const TAX_DECIMALS = 3;

interface PricedLine {
  qty: number;
  unitPrice: string;
}

export interface InvoiceTotals {
  subtotal: string;
  taxAmount: string;
  total: string;
}

/** `decimal` times 10^`decimalCount`. It must have no more decimals than that. */
function scaleDecimal(decimal: string, decimalCount: number): bigint {
  const [integer = '', fraction = ''] = decimal.split('.');
  return BigInt(integer + fraction.padEnd(decimalCount, '0'));
}

function formatHundredths(hundredths: bigint): string {
  return `${hundredths / 100n}.${String(hundredths % 100n).padStart(2, '0')}`;
}

export function padMoneyDecimals(decimal: string): string {
  return formatHundredths(scaleDecimal(decimal, MONEY_DECIMALS));
}

function sumHundredths(lines: PricedLine[]): bigint {
  return lines.reduce(
    (sum, { qty, unitPrice }) =>
      sum + BigInt(qty) * scaleDecimal(unitPrice, MONEY_DECIMALS),
    0n,
  );
}

export function computeLineAmount(line: PricedLine): string {
  return formatHundredths(sumHundredths([line]));
}

/** total = Σ(qty × unitPrice) × (1 + taxPct / 100), rounded half up once. */
export function computeInvoiceTotals(
  lines: PricedLine[],
  taxPct: string,
): InvoiceTotals {
  const subtotal = sumHundredths(lines);
  const divisor = scaleDecimal('100', TAX_DECIMALS);
  const tax =
    (subtotal * scaleDecimal(taxPct, TAX_DECIMALS) + divisor / 2n) / divisor;
  return {
    subtotal: formatHundredths(subtotal),
    taxAmount: formatHundredths(tax),
    total: formatHundredths(subtotal + tax),
  };
}
