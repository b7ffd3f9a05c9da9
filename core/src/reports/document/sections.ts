import { foldText } from '../../text/foldText.ts';
import { createBlock, getBlockText, type ReportBlock } from './blocks.ts';

export interface ReportSection {
  /** Empty for the text above the first heading. */
  title: string;
  blocks: ReportBlock[];
}

/** Tried in order on the folded title, in English and Polish. */
const SECTION_ROLE_PATTERNS = [
  [
    'background',
    /clinical|history|indication|comparison|klinicz|wskazani|porownani/,
  ],
  [
    'impression',
    /impression|conclusion|opinion|summary|assessment|wnios|podsumowani/,
  ],
  ['findings', /finding|opis|wynik/],
  ['technique', /techni|proto[ck]ol/],
] as const;

export type SectionRole = (typeof SECTION_ROLE_PATTERNS)[number][0];

export function getSectionRole(title: string): SectionRole | undefined {
  const text = foldText(title);
  return SECTION_ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Equal for titles that differ in letter case, accents or a final colon. */
export function getSectionKey(title: string): string {
  return foldText(title).trim().replace(/:$/, '');
}

export function splitSections(blocks: ReportBlock[]): ReportSection[] {
  const sections: ReportSection[] = [];
  for (const block of blocks) {
    const section = sections.at(-1);
    if (block.kind === 'heading') {
      sections.push({ title: getBlockText(block), blocks: [] });
    } else if (section) {
      section.blocks.push(block);
    } else {
      sections.push({ title: '', blocks: [block] });
    }
  }
  return sections;
}

export function joinSections(sections: ReportSection[]): ReportBlock[] {
  return sections.flatMap(({ title, blocks }) =>
    title ? [createBlock('heading', title), ...blocks] : blocks,
  );
}

/** Headings alone don't count. */
export function hasBodyText(blocks: ReportBlock[]): boolean {
  return blocks.some(({ kind, runs }) => kind !== 'heading' && runs.length > 0);
}
