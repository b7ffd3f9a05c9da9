const NORMALITY_PATTERNS = [
  /^(an? |otherwise |essentially |grossly )*(normal|unremarkable|negative)(?![-\w])/i,
  /^(there (is|are) )?(no|nothing)\b.*\b(abnormal|finding|patholog|disease|process)/i,
  /\b(is|are|appears?|looks?|otherwise|study|exam|examination|scan) (an? |essentially |grossly )*(normal|unremarkable|negative)(?![-\w])/i,
  /\bwithin normal limits\b/i,
];

/** A clause with one of these words may also state an abnormality. */
const EXCEPTION_PATTERN =
  /\b(but|except|apart from|other than|besides|with(?! no\b))\b/i;

/** "Normal study with", before what may be an abnormality. */
const NORMAL_STUDY_PREFIX =
  /^(?:(?:this is |an? |otherwise |essentially |grossly )*(?:normal|unremarkable|negative) (?:[\w-]+ ){0,2}(?:study|exam|examination|scan|radiograph|x-ray|CT|MRI?)(?: of the \w+)?|(?:the |this )?(?:study|exam|examination|scan) (?:is|appears) (?:\w+ )?(?:normal|unremarkable|negative)),? (?:but(?: for)?|except(?: for)?|apart from|other than|besides|with) (\S)/i;

/** A list after "no" is not split, which would turn its later items into findings. */
const CLAUSE_BOUNDARY =
  /(?<=[.;!]) |(?<=,) (?=otherwise|no |\d|there (?:is|are) )/i;

/** A sample of a study can't show that it is normal, whatever a model says despite its instructions. */
export function removeNormalityClaims(text: string): string {
  return text
    .replace(/,? and (?=there (?:is|are) )/gi, ', ')
    .split(CLAUSE_BOUNDARY)
    .map((clause) =>
      clause.replace(NORMAL_STUDY_PREFIX, (_, initial: string) =>
        initial.toUpperCase(),
      ),
    )
    .filter(
      (clause) =>
        EXCEPTION_PATTERN.test(clause) ||
        !NORMALITY_PATTERNS.some((pattern) => pattern.test(clause)),
    )
    .join(' ')
    .replace(/[,;]$/, '.');
}
