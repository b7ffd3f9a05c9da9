import { expect, test } from 'vitest';
import { removeNormalityClaims } from './removeNormalityClaims.ts';

test.each([
  ['Normal CT of the chest.', ''],
  ['This is a normal study with no acute findings.', ''],
  ['No acute cardiopulmonary abnormality.', ''],
  ['Appearances are within normal limits', ''],
  ['An 8.5 mm nodule, otherwise unremarkable.', 'An 8.5 mm nodule.'],
  ['The study appears normal. Small left effusion.', 'Small left effusion.'],
  ['Normal chest radiograph with mild scoliosis.', 'Mild scoliosis.'],
  ['The study is normal apart from a nodule.', 'A nodule.'],
  ['The heart is normal and there is a 2 cm mass.', 'there is a 2 cm mass.'],
])('turns "%s" into "%s"', (text, expected) => {
  expect(removeNormalityClaims(text)).toBe(expected);
});

test.each([
  'Loss of the normal cervical lordosis.',
  'The heart is larger than normal.',
  'Normal-sized liver containing a 2 cm mass.',
  'The lungs are normal except for a nodule.',
  'No effusion, 8 mm nodule suspicious for metastatic disease.',
  'The marrow signal is abnormal.',
])('keeps "%s"', (text) => {
  expect(removeNormalityClaims(text)).toBe(text);
});
