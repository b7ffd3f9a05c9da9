import { ApiError } from '../infrastructure/http/ApiError.ts';

export function checkRevision(
  { revision }: { revision: number },
  expectedRevision = revision,
): void {
  if (revision !== expectedRevision) {
    throw new ApiError(
      'revision_conflict',
      `revision is ${revision}, not ${expectedRevision}`,
    );
  }
}
