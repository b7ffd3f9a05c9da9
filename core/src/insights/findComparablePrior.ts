import type { CaseSummary } from '../cases/schemas.ts';
import { findBodyPartSide } from '../reports/laterality.ts';
import { foldText } from '../text/foldText.ts';

type Study = Pick<CaseSummary, 'modality' | 'bodyPart'>;

/** Words of a body part that name no anatomy, in English and Polish. */
const QUALIFIER_PATTERN =
  /^(and|with|without|both|bilateral|contrast|bez|oraz|kontrast.*)$/;

function listAnatomyWords({ bodyPart }: Study): string[] {
  return (foldText(bodyPart).match(/\p{L}{3,}/gu) ?? []).filter(
    (word) => !QUALIFIER_PATTERN.test(word) && !findBodyPartSide(word),
  );
}

/** The first of `priors` that shows the same body part and side, preferably in the same modality. */
export function findComparablePrior<Prior extends Study>(
  study: Study,
  priors: Prior[],
): Prior | undefined {
  const words = listAnatomyWords(study);
  const side = findBodyPartSide(study.bodyPart);
  const candidates = priors.filter(
    (prior) =>
      listAnatomyWords(prior).some((word) => words.includes(word)) &&
      (!side || (findBodyPartSide(prior.bodyPart) ?? side) === side),
  );
  return (
    candidates.find(({ modality }) => modality === study.modality) ??
    candidates[0]
  );
}
