import { expect, test } from 'vitest';
import { findComparablePrior } from './findComparablePrior.ts';

const parseStudy = (name) => ({
  name,
  modality: name.slice(0, 2),
  bodyPart: name.slice(3),
});

test.each([
  [
    'CT Chest',
    ['CT Head', 'DX Chest', 'CT CHEST, abdomen', 'CT Chest'],
    'CT CHEST, abdomen',
  ],
  ['CT Chest', ['CT Head', 'DX Chest'], 'DX Chest'],
  ['MR Right knee', ['MR Left knee', 'MR Right shoulder'], undefined],
  ['CT Head with contrast', ['CT Chest with contrast'], undefined],
])('for %s among %j, suggests %s', (study, priors, expected) => {
  expect(
    findComparablePrior(parseStudy(study), priors.map(parseStudy))?.name,
  ).toBe(expected);
});
