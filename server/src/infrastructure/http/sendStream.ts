import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** Waits for the first chunk, so that a source that can't start gives an error response and not a reset. */
export async function sendStream(
  response: Response,
  chunks: AsyncGenerator<Uint8Array>,
): Promise<void> {
  const first = await chunks.next();
  try {
    await pipeline(async function* () {
      if (!first.done) yield first.value;
      yield* chunks;
    }, response);
  } finally {
    await chunks.return(undefined);
  }
}
