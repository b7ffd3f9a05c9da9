import type { Case, Modality } from '../cases/schemas.ts';
import { foldText } from '../text/foldText.ts';
import { createParagraphs, type ReportBlock } from './document/blocks.ts';
import {
  getSectionKey,
  getSectionRole,
  hasBodyText,
  joinSections,
  splitSections,
  type ReportSection,
} from './document/sections.ts';
import { serializeBlocks } from './document/serializeBlocks.ts';
import { findBodyPartSide } from './laterality.ts';
import type { TemplateFields, TemplateSection } from './schemas.ts';

type Order = Pick<Case, 'modality' | 'bodyPart' | 'history'>;

export interface RankedTemplate<Template> {
  template: Template;
  matchesModality: boolean;
  /** True only if the modality matches too. */
  matchesBodyPart: boolean;
}

function getModalityGroup(modality: Modality): Modality {
  return modality === 'CR' ? 'DX' : modality;
}

/** Folded words between single spaces, so that `includes` matches whole words. */
function normalizePhrase(text: string): string {
  return ` ${(foldText(text).match(/[\p{L}\p{N}]+/gu) ?? []).join(' ')} `;
}

/** Sorts by modality, then by matching body parts, then the narrower template first. */
export function rankTemplates<Template extends TemplateFields>(
  templates: Template[],
  order: Omit<Order, 'history'>,
): RankedTemplate<Template>[] {
  const bodyPart = normalizePhrase(order.bodyPart);
  return templates
    .map((template) => {
      const keywords = template.bodyParts
        .split(/[,;]/)
        .map(normalizePhrase)
        .filter((keyword) => keyword.trim());
      const matchCount = keywords.filter((keyword) =>
        bodyPart.includes(keyword),
      ).length;
      const matchesModality =
        getModalityGroup(template.modality) ===
        getModalityGroup(order.modality);
      return {
        template,
        matchesModality,
        matchesBodyPart: matchesModality && matchCount > 0,
        score: matchCount && matchCount + 1 / (keywords.length + 1),
      };
    })
    .sort(
      (a, b) =>
        Number(b.matchesModality) - Number(a.matchesModality) ||
        b.score - a.score,
    );
}

const POLISH_SIDES = { left: 'lewa', right: 'prawa' };

/** Fills in `{history}`, `{side}` and its Polish form `{strona}` from the order. */
export function renderTemplate(
  sections: TemplateSection[],
  order: Omit<Order, 'modality'>,
): ReportBlock[] {
  const side = findBodyPartSide(order.bodyPart);
  const values = {
    history: order.history || '—',
    side: side ?? '[left/right]',
    strona: side ? POLISH_SIDES[side] : '[lewa/prawa]',
  };
  return joinSections(
    sections.map(({ title, defaultText }) => ({
      title,
      blocks: createParagraphs(
        defaultText.replace(
          /\{(history|side|strona)\}/g,
          (_, name: keyof typeof values) => values[name],
        ),
      ),
    })),
  );
}

/** Returns the sections of `blocks` that differ from the template that they began as. */
export function findEditedSections(
  blocks: ReportBlock[],
  templateBlocks: ReportBlock[],
): ReportSection[] {
  const originals = new Map(
    splitSections(templateBlocks).map((section) => [
      getSectionKey(section.title),
      serializeBlocks(section.blocks),
    ]),
  );
  return splitSections(blocks).filter((section) => {
    const original = originals.get(getSectionKey(section.title));
    return hasBodyText(section.blocks)
      ? original !== serializeBlocks(section.blocks)
      : original === undefined && section.title !== '';
  });
}

/**
 * Puts each edited section in the place of the template's section of the same
 * title. Those that the template lacks go before its impression.
 */
export function mergeSections(
  templateBlocks: ReportBlock[],
  editedSections: ReportSection[],
): ReportBlock[] {
  const remaining = new Set(editedSections);
  const takeSection = (title: string): ReportSection | undefined => {
    const key = getSectionKey(title);
    const match = [...remaining].find(
      (other) => getSectionKey(other.title) === key,
    );
    if (match) remaining.delete(match);
    return match;
  };
  const preamble = takeSection('')?.blocks ?? [];
  const sections = splitSections(templateBlocks).map(
    (section) => takeSection(section.title) ?? section,
  );
  const impressionIndex = sections.findIndex(
    ({ title }) => getSectionRole(title) === 'impression',
  );
  sections.splice(
    impressionIndex < 0 ? sections.length : impressionIndex,
    0,
    ...remaining,
  );
  return [...preamble, ...joinSections(sections)];
}
