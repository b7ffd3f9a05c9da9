import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type TemporaryDirectory = Awaited<ReturnType<typeof mkdtempDisposable>>;

/** Disposal deletes it with its content. */
export function createTemporaryDirectory(
  label: string,
): Promise<TemporaryDirectory> {
  return mkdtempDisposable(path.join(tmpdir(), `sagitta-${label}-`));
}
