import { expect, test } from 'vitest';
import { parseReportHtml } from './document/parseReportHtml.ts';
import { findSigningWarnings } from './signingWarnings.ts';

function findWarnings({
  findings = 'Clear.',
  impression = 'Normal.',
  bodyPart = 'Chest',
  history = '',
  sex = 'F',
  unopenedSeries = [],
}) {
  const html = `<h2>Clinical history</h2><p>${history}</p><h2>Findings</h2><p>${findings}</p><h2>CONCLUSION:</h2><p>${impression}</p>`;
  return findSigningWarnings(
    parseReportHtml(html),
    { bodyPart, history, patient: { sex } },
    unopenedSeries,
  );
}

test.each([
  [{ impression: '&nbsp;' }, 'emptyImpression', []],
  [
    { findings: 'A [si<b>ze</b>] by [size] mm [] mass.' },
    'unfilledFields',
    ['[size]', '[]'],
  ],
  [
    { bodyPart: 'Left knee', findings: 'Right knee effusion.' },
    'leftOrdered',
    [],
  ],
  [{ bodyPart: 'KNEE_R', impression: 'Left-sided tear.' }, 'rightOrdered', []],
  [
    { bodyPart: 'Kolano prawe', findings: 'Wysięk w lewym kolanie.' },
    'rightOrdered',
    [],
  ],
  [
    { history: 'Left flank pain.', impression: 'Right ureteric stone.' },
    'leftOrdered',
    [],
  ],
  [{ findings: 'The Prostate is normal.' }, 'sexConflict', ['prostate']],
  [
    { sex: 'M', findings: 'Normal uterus and ovaries.' },
    'sexConflict',
    ['uterus', 'ovaries'],
  ],
  [
    { findings: '<mark data-ai-suggested>Nodule.</mark>' },
    'uneditedAiText',
    [],
  ],
  [{ unopenedSeries: ['Axial bone'] }, 'unopenedSeries', ['Axial bone']],
])('warns about %j', (report, kind, items) => {
  expect(findWarnings(report)).toEqual([{ kind, items }]);
});

test.each([
  {},
  { bodyPart: 'L spine', findings: 'Right L5 root compression.' },
  { bodyPart: 'Left and right knees', findings: 'Right effusion.' },
  {
    bodyPart: 'Left knee',
    history: 'Right hip replaced.',
    findings: 'Bright signal.',
  },
  {
    bodyPart: 'Kolano lewe',
    findings: 'Obraz prawidłowy, prawdopodobnie bez zmian.',
  },
  {
    history: 'Left chest pain.',
    findings: 'Right lung clear.',
    impression: 'Left pneumothorax.',
  },
  {
    bodyPart: 'Head',
    history: 'Right arm weakness.',
    impression: 'Left subdural haematoma.',
  },
  { history: 'Father had prostate cancer.', findings: 'Female pelvis.' },
  { history: 'Cough [per GP].' },
  { sex: 'U', findings: 'Normal prostate.' },
])('has no warning for %j', (report) => {
  expect(findWarnings(report)).toEqual([]);
});
