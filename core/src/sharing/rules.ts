// The public page imports this file, so it must stay free of zod.
import type { CaseSummary } from '../cases/schemas.ts';

export const DEFAULT_LINK_HOURS = 24;
export const MAX_LINK_HOURS = 168;
export const PIN_LENGTH = 6;
/** Over a link's whole lifetime. */
export const MAX_FAILED_PIN_COUNT = 10;

/** The URL of the directory that holds the page's script. */
export const LINK_PAGE_FILES_PATH = '/link-page';

export const LINK_PATHS = {
  unlock: '/shared/unlock',
  case: '/shared/case',
  revision: '/shared/revision',
  manifest: '/shared/manifest',
  firstFrame: '/shared/first-frame',
  series: '/shared/series',
  reportPdf: '/shared/report/pdf',
} as const;

/** Drops what a message added after the token, such as a full stop, a bracket or a space. */
export function parseLinkToken(pathSegment: string): string {
  return pathSegment.replace(/[^\w-].*/s, '');
}

export function isCaseLinkable({
  status,
  isEnteredInError,
}: Pick<CaseSummary, 'status' | 'isEnteredInError'>): boolean {
  return status !== 'uploading' && status !== 'cancelled' && !isEnteredInError;
}
