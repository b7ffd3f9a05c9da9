import { expect, test } from 'vitest';
import { parseReportHtml } from './document/parseReportHtml.ts';
import { serializeBlocks } from './document/serializeBlocks.ts';
import {
  findEditedSections,
  mergeSections,
  renderTemplate,
} from './templates.ts';

test.each([
  ['Left knee', 'left'],
  ['Knee', '[left/right]'],
])('fills in the order of a %s as text', (bodyPart, side) => {
  const blocks = renderTemplate(
    [{ title: '<b>', defaultText: '{history}\nThe {side} knee.' }],
    {
      bodyPart,
      history: '<img> $& {side}\r\nPain.',
    },
  );
  expect(serializeBlocks(blocks)).toBe(
    `<h2>&lt;b&gt;</h2><p>&lt;img&gt; $&amp; {side}</p><p>Pain.</p><p>The ${side} knee.</p>`,
  );
});

test.each([
  ['Kolano prawe', 'prawa'],
  ['Left knee', 'lewa'],
  ['Kolano', '[lewa/prawa]'],
])('fills in the Polish side of %s', (bodyPart, expected) => {
  const sections = [{ title: '', defaultText: '{strona}' }];
  expect(
    serializeBlocks(renderTemplate(sections, { bodyPart, history: '' })),
  ).toBe(`<p>${expected}</p>`);
});

test('carries every edited section into another template, and no untouched one', () => {
  const original = parseReportHtml(
    '<h2>Technique</h2>Old<h2>Findings</h2>Old<h2>Impression</h2>Old',
  );
  const edited = parseReportHtml(
    'Top<h2>Technique</h2>Old<h2>Findings</h2>Typed<h2>Findings</h2>Again<h2>Impression</h2>Old<h2>Advice</h2>Call',
  );
  const next = parseReportHtml(
    '<h2>Technique</h2>New<h2>FINDINGS:</h2>New<h2>Impression</h2>New',
  );
  expect(findEditedSections(original, original)).toEqual([]);
  expect(mergeSections(next, findEditedSections(edited, original))).toEqual(
    parseReportHtml(
      'Top<h2>Technique</h2>New<h2>Findings</h2>Typed<h2>Findings</h2>Again<h2>Advice</h2>Call<h2>Impression</h2>New',
    ),
  );
});
