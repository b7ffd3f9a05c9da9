import { escapeText } from 'entities/escape';
import {
  AI_SUGGESTED_ATTRIBUTE,
  MARK_TAGS,
  type ReportBlock,
  type TextRun,
} from './blocks.ts';

function serializeRun({ text, marks }: TextRun): string {
  return marks.reduceRight(
    (html, mark) => {
      const attribute =
        mark === 'aiSuggested' ? ` ${AI_SUGGESTED_ATTRIBUTE}=""` : '';
      return `<${MARK_TAGS[mark]}${attribute}>${html}</${MARK_TAGS[mark]}>`;
    },
    escapeText(text).replaceAll('\n', '<br>'),
  );
}

function isSameList(first?: ReportBlock, second?: ReportBlock): boolean {
  return (
    first?.kind === 'listItem' &&
    second?.kind === 'listItem' &&
    second.number ===
      (first.number === undefined ? undefined : first.number + 1)
  );
}

export function serializeBlocks(blocks: ReportBlock[]): string {
  return blocks
    .map((block, index) => {
      const content = block.runs.map(serializeRun).join('');
      if (block.kind === 'heading') return `<h2>${content}</h2>`;
      if (block.kind === 'paragraph') return `<p>${content}</p>`;
      const tag = block.number === undefined ? 'ul' : 'ol';
      const start = (block.number ?? 1) === 1 ? '' : ` start="${block.number}"`;
      return (
        (isSameList(blocks[index - 1], block) ? '' : `<${tag}${start}>`) +
        `<li>${content}</li>` +
        (isSameList(block, blocks[index + 1]) ? '' : `</${tag}>`)
      );
    })
    .join('');
}
