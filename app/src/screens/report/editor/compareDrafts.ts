import { convertToPlainText } from '@sagitta/core/reports/document/blocks.ts';
import { parseReportHtml } from '@sagitta/core/reports/document/parseReportHtml.ts';
import { diffArrays } from 'diff';

/** Unchanged words shown on each side of a difference. */
const CONTEXT_WORD_COUNT = 6;
/** The comparison is quadratic in this. Texts that differ by more words are shown whole. */
const MAX_EDIT_LENGTH = 1000;

export interface TextSegment {
  text: string;
  isDifferent: boolean;
}

/** Each word keeps the whitespace after it, which on its own would match anywhere. */
function splitWords(html: string): string[] {
  return (
    convertToPlainText(parseReportHtml(html))
      .concat('\n')
      .match(/\S+\s*/g) ?? []
  );
}

function shortenWords(
  words: string[],
  isFirst: boolean,
  isLast: boolean,
): string[] {
  const head = isFirst && !isLast ? [] : words.slice(0, CONTEXT_WORD_COUNT);
  const tail = isLast ? [] : words.slice(-CONTEXT_WORD_COUNT);
  return head.length + tail.length < words.length
    ? [...head, '… ', ...tail]
    : words;
}

/** Returns each version's text, with the words that the other one lacks. */
export function compareDrafts(
  localHtml: string,
  serverHtml: string,
): Record<'local' | 'server', TextSegment[]> {
  const localWords = splitWords(localHtml);
  const serverWords = splitWords(serverHtml);
  const changes = diffArrays(serverWords, localWords, {
    comparator: (first, second) => first.trimEnd() === second.trimEnd(),
    maxEditLength: MAX_EDIT_LENGTH,
  }) ?? [
    { count: serverWords.length, removed: true, added: false },
    { count: localWords.length, removed: false, added: true },
  ];

  function listSegments(
    words: string[],
    omitted: 'added' | 'removed',
  ): TextSegment[] {
    let wordIndex = 0;
    return changes.flatMap((change, index) => {
      if (change[omitted]) return [];
      const ownWords = words.slice(wordIndex, (wordIndex += change.count));
      const isDifferent = change.added || change.removed;
      const shownWords = isDifferent
        ? ownWords
        : shortenWords(ownWords, index === 0, index === changes.length - 1);
      const text = shownWords.join('');
      return {
        text: wordIndex === words.length ? text.trimEnd() : text,
        isDifferent,
      };
    });
  }
  return {
    local: listSegments(localWords, 'removed'),
    server: listSegments(serverWords, 'added'),
  };
}
