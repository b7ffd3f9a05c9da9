import { foldText } from '../text/foldText.ts';
import type { TextBlock } from './document/textPositions.ts';

const TITLE_PATTERN = /comparison|porownani/;
const NONE_PATTERN = /^(none|none available|brak)?\.?$/;

export interface ComparisonBlock {
  blockIndex: number;
  text: string;
  /** False if the section is empty or only says "None", in English or Polish. */
  namesStudy: boolean;
}

/** The last block with text under the Comparison heading, or else the section's first block. */
export function findComparisonBlock(
  blocks: TextBlock[],
): ComparisonBlock | undefined {
  let isInSection = false;
  const section = blocks.flatMap(({ text, isHeading }, blockIndex) => {
    if (isHeading) isInSection = TITLE_PATTERN.test(foldText(text));
    return isInSection && !isHeading ? { blockIndex, text } : [];
  });
  const block = section.findLast(({ text }) => text.trim()) ?? section[0];
  return (
    block && {
      ...block,
      namesStudy: !NONE_PATTERN.test(foldText(block.text).trim()),
    }
  );
}
