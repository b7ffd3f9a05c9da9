import type { Case } from '../cases/schemas.ts';
import type { Sex } from '../patients/schemas.ts';
import { findComparisonBlock } from './comparison.ts';
import {
  convertToPlainText,
  getBlockText,
  type ReportBlock,
} from './document/blocks.ts';
import {
  getSectionRole,
  hasBodyText,
  joinSections,
  splitSections,
  type SectionRole,
} from './document/sections.ts';
import { listFields } from './document/textPositions.ts';
import {
  findBodyPartSide,
  findOnlySide,
  mentionsSide,
  type Side,
} from './laterality.ts';

export interface SigningWarning {
  kind:
    | 'emptyImpression'
    | 'uneditedImpression'
    | 'noComparison'
    | 'unfilledFields'
    | 'leftOrdered'
    | 'rightOrdered'
    | 'sexConflict'
    | 'uneditedAiText'
    | 'unopenedSeries';
  /** The text, fields, words, study or series that it concerns. */
  items: string[];
}

type Order = Pick<Case, 'bodyPart' | 'history'> & { patient: { sex: Sex } };

interface ReadingContext {
  /** The rendered template that the report began as. */
  templateBlocks?: ReportBlock[];
  hasCriticalResult?: boolean;
  comparablePriorName?: string;
  unopenedSeriesNames?: string[];
}

const OPPOSITE_SIDES = { left: 'right', right: 'left' } as const;

/** A lesion of the brain causes symptoms on the opposite side. */
const BRAIN_PATTERN = /head|brain|głow|mózg/i;

/** Whole words, in English and Polish, that contradict the recorded sex. */
const CONFLICTING_WORDS: Partial<Record<Sex, RegExp>> = {
  F: /^(male|man|prostat.*|test[ie]s|testic.*|scrot.*|peni(s|le)|seminal|epididym.*|stercz(a|u|em)?|moszn.*|prąci.*|najądrz.*|mężczyzn.*)$/,
  M: /^(female|woman|uter(us|ine)|ovar(y|ies|ian)|(endo|myo)metri.*|vaginal?|fallopian|hysterectomy|macic.*|jajnik.*|jajow[oó]d.*|kobiet.*)$/,
};

/** Returns the ordered side if the report contradicts it. */
function findContradictedSide(
  order: Order,
  reportText: string,
  impressionText: string,
): Side | undefined {
  const orderedSide = findBodyPartSide(order.bodyPart);
  if (orderedSide) {
    return mentionsSide(reportText, OPPOSITE_SIDES[orderedSide])
      ? orderedSide
      : undefined;
  }
  if (BRAIN_PATTERN.test(order.bodyPart)) return undefined;
  // The findings of an unpaired body part name both sides as a matter of course.
  const historySide = findOnlySide(order.history);
  return historySide &&
    findOnlySide(impressionText) === OPPOSITE_SIDES[historySide]
    ? historySide
    : undefined;
}

/** The text of the sections with `role`, without whitespace. A heading such as "Liver" counts as findings. */
function getRoleText(blocks: ReportBlock[], role: SectionRole): string {
  return convertToPlainText(
    splitSections(blocks)
      .filter(({ title }) => (getSectionRole(title) ?? 'findings') === role)
      .flatMap((section) => section.blocks),
  ).replace(/\s/g, '');
}

/** A template's impression is that of a normal study, which edited findings or a critical result may contradict. */
function isImpressionStale(
  blocks: ReportBlock[],
  { templateBlocks = [], hasCriticalResult = false }: ReadingContext,
): boolean {
  const isEdited = (role: SectionRole): boolean =>
    getRoleText(blocks, role) !== getRoleText(templateBlocks, role);
  return !isEdited('impression') && (hasCriticalResult || isEdited('findings'));
}

/** Lists what a signer should check. No warning blocks the signature. */
export function findSigningWarnings(
  blocks: ReportBlock[],
  order: Order,
  context: ReadingContext,
): SigningWarning[] {
  const { comparablePriorName, unopenedSeriesNames = [] } = context;
  const sections = splitSections(blocks);
  const impression = sections
    .filter(({ title }) => getSectionRole(title) === 'impression')
    .flatMap((section) => section.blocks);
  const reportText = convertToPlainText(
    joinSections(
      sections.filter(({ title }) => getSectionRole(title) !== 'background'),
    ),
  );
  const fields = listFields(convertToPlainText(blocks))
    .map(([field]) => field)
    .filter((field) => !order.history.includes(field));
  const side = findContradictedSide(
    order,
    reportText,
    convertToPlainText(impression),
  );
  const conflictingWords = (
    reportText.toLowerCase().match(/\p{L}+/gu) ?? []
  ).filter((word) => CONFLICTING_WORDS[order.patient.sex]?.test(word));
  const hasAiText = blocks.some(({ runs }) =>
    runs.some(({ marks }) => marks.includes('aiSuggested')),
  );
  const comparison = findComparisonBlock(
    blocks.map((block) => ({
      text: getBlockText(block),
      isHeading: block.kind === 'heading',
    })),
  );

  const warnings: SigningWarning[] = [];
  const addWarning = (
    kind: SigningWarning['kind'],
    items: string[] = [],
  ): void => {
    warnings.push({ kind, items: [...new Set(items)] });
  };
  if (!hasBodyText(impression)) addWarning('emptyImpression');
  else if (isImpressionStale(blocks, context))
    addWarning('uneditedImpression', [convertToPlainText(impression).trim()]);
  if (comparablePriorName && comparison?.namesStudy === false)
    addWarning('noComparison', [comparablePriorName]);
  if (fields.length > 0) addWarning('unfilledFields', fields);
  if (side) addWarning(`${side}Ordered`);
  if (conflictingWords.length > 0) addWarning('sexConflict', conflictingWords);
  if (hasAiText) addWarning('uneditedAiText');
  if (unopenedSeriesNames.length > 0)
    addWarning('unopenedSeries', unopenedSeriesNames);
  return warnings;
}
