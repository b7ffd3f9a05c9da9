const NORMALITY_PATTERNS = [
  /^(an? |otherwise |essentially |grossly )*(normal|unremarkable|negative)(?![-\w])/i,
  /^(there (is|are) )?(no|nothing)\b.*\b(abnormal|finding|patholog|disease|process)/i,
  /\b(is|are|appears?|looks?|otherwise|study|exam|examination|scan) (an? |essentially |grossly )*(normal|unremarkable|negative)(?![-\w])/i,
  /\bwithin normal limits\b/i,
];

/** A clause with one of these words may also state an abnormality. */
const EXCEPTION_PATTERN =
  /\b(but|except|apart from|other than|besides|with(?! no\b))\b/i;

/** A sample of a study can't show that it is normal, whatever a model says despite its instructions. */
export function removeNormalityClaims(text: string): string {
  return text
    .split(/(?<=[.;!]) |(?<=,) (?=otherwise|no )/i)
    .filter(
      (clause) =>
        EXCEPTION_PATTERN.test(clause) ||
        !NORMALITY_PATTERNS.some((pattern) => pattern.test(clause)),
    )
    .join(' ')
    .replace(/[,;]$/, '.');
}
