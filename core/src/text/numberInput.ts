// Numbers as people type them: with either decimal separator, any digit
// grouping, and the digits of their keyboard. The result doesn't depend on a
// locale, so the form and the server agree.
import { z } from 'zod';

const MAX_INPUT_LENGTH = 40;

/** Arabic-Indic, Persian, Devanagari, Bengali and Thai. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

// Groups have three digits, or two in the Indian system (12,34,567).
const POINT_NOTATION =
  /^(\d*|[1-9]\d{0,2}([, '])(?:\d{2,3}\2)*\d{3})(?:\.(\d*))?$/;
const COMMA_NOTATION =
  /^(\d*|[1-9]\d{0,2}([. '])(?:\d{3}\2)*\d{3})(?:,(\d*))?$/;

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, (digit) => {
      const codePoint = digit.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find(
        (candidate) => codePoint >= candidate && codePoint < candidate + 10,
      );
      return zero ? String(codePoint - zero) : digit;
    })
    .replace(/\p{Cf}/gu, '')
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
    .trim();
}

/** The distinct values that `text` can mean, without leading or trailing zeros. */
function listReadings(text: string): string[] {
  const readings = [POINT_NOTATION, COMMA_NOTATION].flatMap((notation) => {
    const match = /\d/.test(text) ? notation.exec(text) : null;
    if (!match) return [];
    const integer = BigInt((match[1] ?? '').replace(/\D/g, ''));
    const fraction = (match[3] ?? '').replace(/0+$/, '');
    return fraction ? `${integer}.${fraction}` : `${integer}`;
  });
  return [...new Set(readings)];
}

interface NumberRule {
  min: number;
  max: number;
  maxDecimals: number;
  /** A unit that may be typed beside the number. */
  unitPattern?: RegExp;
}

type NumberInput = string | number;

function parseNumberInput(
  input: NumberInput,
  { min, max, maxDecimals, unitPattern }: NumberRule,
): { value: string } | { validationCode: string } {
  const text = normalizeCharacters(String(input));
  if (text === '') return { validationCode: 'required' };
  const numberText = text.replace(unitPattern ?? '', '').trim();
  if (/^[-−]/.test(numberText)) return { validationCode: `too_small:${min}` };

  // A JSON number is always in point notation, which is the first reading.
  const readings = listReadings(numberText).slice(
    0,
    typeof input === 'number' ? 1 : undefined,
  );
  if (readings.length === 0) return { validationCode: 'invalid_number' };
  // 1,250 has two readings, unless the field takes no thousands.
  if (readings.length > 1 && max >= 1000) {
    return { validationCode: 'ambiguous_number' };
  }
  const value = readings.find((reading) => Number(reading) <= max);
  if (value === undefined) return { validationCode: `too_big:${max}` };
  if ((value.split('.')[1] ?? '').length > maxDecimals) {
    return {
      validationCode:
        maxDecimals === 0 ? 'not_integer' : `too_many_decimals:${maxDecimals}`,
    };
  }
  return Number(value) < min
    ? { validationCode: `too_small:${min}` }
    : { value };
}

/** Yields an exact decimal string, such as `1234.5`. `rule.min` must not be negative. */
export function createDecimalInputSchema(
  rule: NumberRule,
): z.ZodType<string, NumberInput> {
  return z
    .union([z.string().max(MAX_INPUT_LENGTH), z.number()])
    .transform((input, context) => {
      const result = parseNumberInput(input, rule);
      if ('value' in result) return result.value;
      context.addIssue({ code: 'custom', message: result.validationCode });
      return z.NEVER;
    });
}

export function createIntegerInputSchema(
  min: number,
  max: number,
): z.ZodType<number, NumberInput> {
  return createDecimalInputSchema({ min, max, maxDecimals: 0 }).transform(
    Number,
  );
}
