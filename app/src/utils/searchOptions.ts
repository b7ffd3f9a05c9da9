import { foldText } from '@sagitta/core/text/foldText.ts';
import type { Option } from '../components/OptionSheet.tsx';

/** Returns the options that contain every term. Those with `query` as a keyword come first. */
export function searchOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const terms = foldText(query).split(/\s+/);
  const keywordMatches: Option<Value>[] = [];
  const textMatches: Option<Value>[] = [];
  for (const option of options) {
    const { label, caption = '', keywords = [] } = option;
    const text = foldText([label, caption, ...keywords].join(' '));
    if (keywords.some((keyword) => foldText(keyword) === terms.join(''))) {
      keywordMatches.push(option);
    } else if (terms.every((term) => text.includes(term))) {
      textMatches.push(option);
    }
  }
  return [...keywordMatches, ...textMatches];
}
