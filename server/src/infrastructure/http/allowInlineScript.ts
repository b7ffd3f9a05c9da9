import { hash } from 'node:crypto';
import type { Response } from 'express';

/** Adds the hash of `script` to the response's content security policy. */
export function allowInlineScript(
  response: Response,
  script: string,
): Response {
  const policy = response
    .get('Content-Security-Policy')
    ?.replace(
      "script-src 'self'",
      `$& 'sha256-${hash('sha256', script, 'base64')}'`,
    );
  return response.set('Content-Security-Policy', policy);
}
