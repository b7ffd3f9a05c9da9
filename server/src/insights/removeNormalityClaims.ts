import {
  NORMALITY_PATTERNS,
  type NormalityPatterns,
} from './normalityPatterns.ts';

function removeClaims(
  text: string,
  { clauseBoundary, normalStudyPrefix, claims, exceptions }: NormalityPatterns,
): string {
  return text
    .split(clauseBoundary)
    .map((clause) =>
      clause.replace(normalStudyPrefix, (_, initial: string) =>
        initial.toUpperCase(),
      ),
    )
    .filter(
      (clause) =>
        exceptions.some((exception) => exception.test(clause)) ||
        !claims.some((claim) => claim.test(clause)),
    )
    .join(' ')
    .replace(/[,;]$/, '.');
}

/**
 * A sample of a study can't show that it is normal, whatever a model says despite its
 * instructions. It may also ignore the requested language, so every language's patterns apply.
 */
export function removeNormalityClaims(text: string): string {
  return Object.values(NORMALITY_PATTERNS).reduce(
    removeClaims,
    text.replace(/,? and (?=there (?:is|are) )/gi, ', '),
  );
}
