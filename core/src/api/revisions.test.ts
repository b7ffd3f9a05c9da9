import { expect, test } from 'vitest';
import { mergeEdits } from './revisions.ts';

test('keeps each change that only one side made', () => {
  const base = { phone: '1', notes: 'old', lines: [{ qty: 1 }] };
  expect(
    mergeEdits(
      base,
      { ...base, phone: '2' },
      { ...base, notes: '', lines: [{ qty: 2 }] },
    ),
  ).toEqual({
    merged: { phone: '2', notes: '', lines: [{ qty: 2 }] },
    conflictingNames: [],
  });
});

test('names a field only if both sides changed it to different values', () => {
  expect(
    mergeEdits(
      { phone: '1', notes: 'old' },
      { phone: '2', notes: 'local' },
      { phone: '2', notes: 'remote' },
    ),
  ).toEqual({
    merged: { phone: '2', notes: 'local' },
    conflictingNames: ['notes'],
  });
});
