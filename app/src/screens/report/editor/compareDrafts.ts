import { convertToPlainText } from '@sagitta/core/reports/document/blocks.ts';
import { parseReportHtml } from '@sagitta/core/reports/document/parseReportHtml.ts';
import { diffWordsWithSpace } from 'diff';

/** Characters of unchanged text shown on each side of a difference. */
const CONTEXT_LENGTH = 60;
/** The comparison is quadratic in this. Texts that differ more are shown whole. */
const MAX_EDIT_LENGTH = 1000;

export interface TextSegment {
  text: string;
  isDifferent: boolean;
}

function shortenUnchangedText(
  text: string,
  isFirst: boolean,
  isLast: boolean,
): string {
  if (text.length <= 3 * CONTEXT_LENGTH || (isFirst && isLast)) return text;
  const head = isFirst ? '' : text.slice(0, CONTEXT_LENGTH).replace(/\S*$/, '');
  const tail = isLast ? '' : text.slice(-CONTEXT_LENGTH).replace(/^\S*/, '');
  return `${head}…${tail}`;
}

/** Returns each version's text, with the words that the other one lacks. */
export function compareDrafts(
  localHtml: string,
  serverHtml: string,
): Record<'local' | 'server', TextSegment[]> {
  const localText = convertToPlainText(parseReportHtml(localHtml));
  const serverText = convertToPlainText(parseReportHtml(serverHtml));
  const changes = diffWordsWithSpace(serverText, localText, {
    maxEditLength: MAX_EDIT_LENGTH,
  }) ?? [
    { value: serverText, removed: true, added: false },
    { value: localText, removed: false, added: true },
  ];
  const listSegments = (omitted: 'added' | 'removed'): TextSegment[] =>
    changes.flatMap((change, index) => {
      if (change[omitted]) return [];
      const isDifferent = change.added || change.removed;
      const text = isDifferent
        ? change.value
        : shortenUnchangedText(
            change.value,
            index === 0,
            index === changes.length - 1,
          );
      return { text, isDifferent };
    });
  return { local: listSegments('removed'), server: listSegments('added') };
}
