import { parseReportHtml } from './parseReportHtml.ts';
import { serializeBlocks } from './serializeBlocks.ts';

/**
 * Rebuilds HTML from its parsed blocks. No tag or attribute of the input is
 * copied, so the result holds only the elements that `serializeBlocks` writes.
 */
export function sanitizeReportHtml(html: string): string {
  return serializeBlocks(parseReportHtml(html));
}
