import type { ReportBlock } from '@sagitta/core/reports/document/blocks.ts';
import {
  ElementDepthError,
  parseReportHtml,
} from '@sagitta/core/reports/document/parseReportHtml.ts';
import { serializeBlocks } from '@sagitta/core/reports/document/serializeBlocks.ts';
import { MAX_REPORT_LENGTH } from '@sagitta/core/reports/limits.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';

function checkLength(bodyHtml: string): string {
  if (bodyHtml.length > MAX_REPORT_LENGTH) {
    throw new ApiError(
      'report_too_large',
      `bodyHtml length ${bodyHtml.length} exceeds ${MAX_REPORT_LENGTH}`,
    );
  }
  return bodyHtml;
}

/** Returns the blocks of a request's HTML, and the sanitized HTML to store. */
export function parseReportBody(untrustedHtml: string): {
  blocks: ReportBlock[];
  bodyHtml: string;
} {
  try {
    const blocks = parseReportHtml(checkLength(untrustedHtml));
    return { blocks, bodyHtml: checkLength(serializeBlocks(blocks)) };
  } catch (error) {
    if (!(error instanceof ElementDepthError)) throw error;
    throw new ApiError('report_too_large', `bodyHtml ${error.message}`);
  }
}
