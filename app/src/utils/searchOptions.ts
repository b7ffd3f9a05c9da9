import { foldText } from '@sagitta/core/text/foldText.ts';
import type { Option } from '../components/OptionSheet.tsx';

/** Whether `text` contains every word of `query`, whatever their case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((term) => foldedText.includes(term));
}

/** Returns the options that contain every term. Those with `query` as a keyword come first. */
export function searchOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const queryKeyword = foldText(query).replace(/\s+/g, '');
  const keywordMatches: Option<Value>[] = [];
  const textMatches: Option<Value>[] = [];
  for (const option of options) {
    const { label, caption = '', keywords = [] } = option;
    const text = [label, caption, ...keywords].join(' ');
    if (keywords.some((keyword) => foldText(keyword) === queryKeyword)) {
      keywordMatches.push(option);
    } else if (matchesQuery(text, query)) {
      textMatches.push(option);
    }
  }
  return [...keywordMatches, ...textMatches];
}
