import type { z } from 'zod';

/**
 * A zod error map that yields `code` or `code:limit`. The server and the forms
 * both parse with it, so a field's error reads the same from either side.
 */
export function getValidationCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') return `too_short:${issue.minimum}`;
      if (issue.origin === 'array') return `too_few:${issue.minimum}`;
      return `too_small:${issue.minimum}`;
    case 'too_big':
      if (issue.origin === 'string') return `too_long:${issue.maximum}`;
      if (issue.origin === 'array') return `too_many:${issue.maximum}`;
      return `too_big:${issue.maximum}`;
    default:
      return 'invalid';
  }
}
