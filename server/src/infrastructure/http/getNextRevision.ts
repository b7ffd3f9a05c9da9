import { ApiError } from './ApiError.ts';

/**
 * Returns the revision to store with an edit, or throws `revision_conflict` if
 * the edit is based on another one. `lockedRow` must be locked for update.
 * An edit without `baseRevision` applies to the current revision.
 */
export function getNextRevision(
  lockedRow: { revision: number },
  baseRevision: number = lockedRow.revision,
): number {
  if (lockedRow.revision !== baseRevision) {
    throw new ApiError(
      'revision_conflict',
      `revision ${baseRevision} is stale; the current one is ${lockedRow.revision}`,
    );
  }
  return baseRevision + 1;
}
