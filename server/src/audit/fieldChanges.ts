import { isDeepStrictEqual } from 'node:util';
import type { FieldChange, FieldValue } from '@sagitta/core/audit/schemas.ts';

type Fields = Record<string, FieldValue | undefined>;

/**
 * Lists the fields of `after` that differ from `before`, for `details.changes`
 * of an audit event. For a new record, `before` is empty.
 */
export function listFieldChanges(before: Fields, after: Fields): FieldChange[] {
  return Object.entries(after).flatMap(([field, value]) =>
    value === undefined || isDeepStrictEqual(value, before[field])
      ? []
      : { field, before: before[field], after: value },
  );
}
