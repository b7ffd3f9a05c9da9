import { expect, test } from 'vitest';
import { parseReportHtml } from './document/parseReportHtml.ts';
import { findSigningWarnings } from './signingWarnings.ts';

function buildReport({
  history = '',
  technique = 'CT.',
  comparison = 'None.',
  findings = 'Clear.',
  impression = 'Normal.',
}) {
  return parseReportHtml(
    `<h2>Clinical history</h2><p>${history}</p><h2>Technique</h2><p>${technique}</p><h2>Comparison</h2><p>${comparison}</p><h2>Findings</h2><p>${findings}</p><h2>CONCLUSION:</h2><p>${impression}</p>`,
  );
}

function findWarnings({ bodyPart = 'Chest', sex = 'F', template, ...values }) {
  return findSigningWarnings(
    buildReport(values),
    { bodyPart, history: values.history ?? '', patient: { sex } },
    { ...values, templateBlocks: template && buildReport(template) },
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
  [{ unopenedSeriesNames: ['Axial bone'] }, 'unopenedSeries', ['Axial bone']],
  [{ template: {}, findings: 'A mass.' }, 'uneditedImpression', ['Normal.']],
  [
    { template: {}, findings: 'Clear.</p><h2>Liver</h2><p>A mass.' },
    'uneditedImpression',
    ['Normal.'],
  ],
  [
    { template: {}, findings: 'A mass.', impression: 'Normal.</p><p>' },
    'uneditedImpression',
    ['Normal.'],
  ],
  [
    { template: {}, hasCriticalResult: true },
    'uneditedImpression',
    ['Normal.'],
  ],
  [
    { template: { impression: '' }, findings: 'A mass.', impression: '' },
    'emptyImpression',
    [],
  ],
  [{ comparablePriorName: 'CT, 2019' }, 'noComparison', ['CT, 2019']],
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
  { template: {}, history: 'Cough.', technique: 'CT with contrast.' },
  {
    template: {},
    findings: 'A mass.',
    impression: 'A mass.',
    hasCriticalResult: true,
  },
  { template: {}, comparison: 'CT, 2019.', comparablePriorName: 'CT, 2019' },
])('has no warning for %j', (report) => {
  expect(findWarnings(report)).toEqual([]);
});
