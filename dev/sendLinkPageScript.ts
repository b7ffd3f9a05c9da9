import path from 'node:path';
import type { Request, Response } from 'express';
import { build } from 'rolldown';

/** Bundles the share link's page on each request, so that a reload shows an edit. */
export async function sendLinkPageScript(
  _request: Request,
  response: Response,
): Promise<void> {
  const { output } = await build({
    input: path.join(import.meta.dirname, '../app/src/linkPage/main.ts'),
    platform: 'browser',
    write: false,
    output: { format: 'iife', sourcemap: 'inline' },
  });
  response.type('js').send(output[0].code);
}
