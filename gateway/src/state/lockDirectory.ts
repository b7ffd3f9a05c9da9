import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { StartupError } from '../errors.ts';

/** A killed gateway's lock expires after this long. */
const LOCK_STALE_MS = 10_000;
const LOCK_RETRY_MS = 500;

/** Creates and locks `directory`. If another process takes the lock over, this one exits. */
export async function lockDirectory(
  directory: string,
): Promise<AsyncDisposable> {
  try {
    mkdirSync(directory, { recursive: true });
    const release = await lock(directory, {
      lockfilePath: path.join(directory, 'lock'),
      stale: LOCK_STALE_MS,
      update: 2000,
      retries: {
        retries: LOCK_STALE_MS / LOCK_RETRY_MS + 4,
        minTimeout: LOCK_RETRY_MS,
        factor: 1,
      },
    });
    return { [Symbol.asyncDispose]: release };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'ELOCKED'
        ? `Another gateway is using STATE_DIRECTORY ${directory}`
        : `Cannot write to STATE_DIRECTORY ${directory} (${code})`,
    );
  }
}
