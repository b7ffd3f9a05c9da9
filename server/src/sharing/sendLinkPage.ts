import { ERROR_STATUSES, type ErrorCode } from '@sagitta/core/api/errors.ts';
import { VERSION_2_CONTENT_TYPE } from '@sagitta/core/imaging/frameFormat.ts';
import { LINK_PATHS } from '@sagitta/core/sharing/rules.ts';
import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import { allowInlineScript } from '../infrastructure/http/allowInlineScript.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { LINK_PAGE_SCRIPT_PATH } from '../infrastructure/http/createWebAppHandler.ts';
import type { Services } from '../services.ts';
import { authenticateLink } from './linkAccess.ts';

/** Requests the first frame while the page's script downloads. Its LinkClient takes the response. */
const FIRST_FRAME_SCRIPT = `window.firstFrameResponse = fetch('${LINK_PATHS.firstFrame}', {
  headers: { Accept: '${VERSION_2_CONTENT_TYPE}', Authorization: 'Bearer ' + location.pathname.split(/[^\\w-]/)[2] },
}).catch(() => Response.error());`;

/** Messengers fetch it for a preview, so it says nothing about the case and counts no opening. */
function buildPageHtml(errorCode: ErrorCode | undefined): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="referrer" content="no-referrer">
<meta name="robots" content="noindex, nofollow, noarchive">
<title>Sagitta</title>
${errorCode ? '' : `<script>${FIRST_FRAME_SCRIPT}</script>`}
<script defer src="${LINK_PAGE_SCRIPT_PATH}"></script>
<body data-error-code="${errorCode ?? ''}">
<noscript>Turn on JavaScript to open this link. <span lang="pl">Włącz JavaScript, aby otworzyć ten link.</span></noscript>
</body>
</html>`;
}

export async function sendLinkPage(
  services: Services,
  response: Response,
  token: string,
): Promise<void> {
  let errorCode: ErrorCode | undefined;
  try {
    await authenticateLink(services, token);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    errorCode = error.code;
  }
  sendPage(response, errorCode);
}

function sendUnknownLinkPage(response: Response): void {
  sendPage(response.set('Cache-Control', 'no-store'), 'link_unknown');
}

/** For a link that was cut short or extended, and for one whose percent-encoding is invalid. */
export const malformedLinkHandlers: [RequestHandler, ErrorRequestHandler] = [
  (_request, response) => sendUnknownLinkPage(response),
  (error, _request, response, next) =>
    error instanceof URIError ? sendUnknownLinkPage(response) : next(error),
];

function sendPage(response: Response, errorCode: ErrorCode | undefined): void {
  if (errorCode && errorCode !== 'link_pin_required')
    response.status(ERROR_STATUSES[errorCode]);
  allowInlineScript(response, FIRST_FRAME_SCRIPT)
    .set('X-Robots-Tag', 'noindex, nofollow, noarchive')
    .send(buildPageHtml(errorCode));
}
