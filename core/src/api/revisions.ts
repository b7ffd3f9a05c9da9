import { z } from 'zod';

/** The revision that an edit is based on. A stale one gives `revision_conflict`. */
export const revisionSchema = z.int32().min(1);

export function isSameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a ?? '') === JSON.stringify(b ?? '');
}

/**
 * Merges two edits of `base` field by field. A field that both changed, to
 * different values, keeps the local value and is named in `conflictingNames`.
 */
export function mergeEdits<Values extends object>(
  base: Values,
  local: Values,
  remote: Values,
): { merged: Values; conflictingNames: (keyof Values)[] } {
  const merged = { ...local };
  const conflictingNames: (keyof Values)[] = [];
  for (const name of Object.keys(remote) as (keyof Values)[]) {
    if (isSameValue(remote[name], base[name])) continue;
    if (isSameValue(local[name], base[name])) merged[name] = remote[name];
    else if (!isSameValue(local[name], remote[name]))
      conflictingNames.push(name);
  }
  return { merged, conflictingNames };
}
