/**
 * Knuth and Plass's infinite penalty. The renderer would otherwise hyphenate a
 * word wherever its font changes, such as before the ń of Zieliński.
 */
export const FORBIDDEN_BREAK_PENALTY = 10_000;

/** A longer word, such as a UID or a URL, may break anywhere. */
const MAX_UNBROKEN_LENGTH = 30;

const ZERO_WIDTH_SPACE = '\u200b';
const IDEOGRAPH_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });
const graphemeSegmenter = new Intl.Segmenter('en');

function listSegments(segmenter: Intl.Segmenter, text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Thai and Khmer have no spaces between words. Text as short as a name stays whole. */
export function markWordBoundaries(text: string): string {
  return text.length > MAX_UNBROKEN_LENGTH
    ? listSegments(wordSegmenter, text).join(ZERO_WIDTH_SPACE)
    : text;
}

/** A line may break after a part whose `hyphen` is null. */
type WordPart = string | { string: string; hyphen: null };

export function splitWord(
  word: string,
  splitByDefault: (word: string) => string[],
): WordPart[] {
  if (IDEOGRAPH_PATTERN.test(word)) return splitByDefault(word);
  return word.split(/(?<=\u200b)/).flatMap<WordPart>((part) => {
    if (part.length > MAX_UNBROKEN_LENGTH) {
      return listSegments(graphemeSegmenter, part).map((string) => ({
        string,
        hyphen: null,
      }));
    }
    return part.endsWith(ZERO_WIDTH_SPACE)
      ? { string: part, hyphen: null }
      : part;
  });
}
