import { expect, test } from 'vitest';
import { joinLabels } from './caseLabels.ts';

test('isolates only a right-to-left part from its neighbours', () => {
  expect(joinLabels('Ada', null, '23 Apr 1961')).toBe('Ada · 23 Apr 1961');
  expect(joinLabels('فاطمة', '23 Apr 1961')).toBe(
    '\u200e\u2068فاطمة\u2069 · 23 Apr 1961',
  );
});
