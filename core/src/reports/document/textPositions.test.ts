import { expect, test } from 'vitest';
import {
  describeSelection,
  findAdjacentField,
  padInsertedText,
  resolveInsertionPoint,
} from './textPositions.ts';

/** Lines are blocks, `#` starts a heading, and `|` marks the ends of the selection. */
function parseEditorText(source) {
  let selection = null;
  const blocks = source.split('\n').map((line, blockIndex) => {
    const [before, selected, after] = line.replace('#', '').split('|');
    if (selected !== undefined) {
      const end = before.length + (after === undefined ? 0 : selected.length);
      selection = { blockIndex, start: before.length, end };
    }
    return { text: line.replace(/[#|]/g, ''), isHeading: line.startsWith('#') };
  });
  return { blocks, selection };
}

test.each([
  ['[a] [b]', 'next', '|[a]| [b]'],
  ['|[a]| x\n[b]', 'next', '[a] x\n|[b]|'],
  ['[a]|[b]', 'next', '[a]|[b]|'],
  ['[a] x\n|[b]|', 'previous', '|[a]| x\n[b]'],
  ['[a] |[b]|', 'next', '[a] [b]'],
])('from %j, finds the %s field %j', (source, direction, expected) => {
  expect(findAdjacentField(parseEditorText(source), direction) ?? null).toEqual(
    parseEditorText(expected).selection,
  );
});

test.each([
  [
    'text typed before it',
    '#Findings\nLiver.| Spleen.',
    '#History\nPain.\n#Findings\nNew.\nLungs. Liver.| Spleen.',
    true,
  ],
  [
    'the same words in another section',
    '#Findings\nNormal.\n#Impression\nNormal.|',
    '#Findings\nNormal.\n#Impression\nNormal.|',
    true,
  ],
  ['an empty paragraph', '#Findings\nA\n|\nB', '#Findings\nA\n|\nB', true],
  [
    'a selected field',
    '#Findings\nA |[size]| mm',
    '#Findings\nA |[size]| mm',
    true,
  ],
  [
    'a field that has been filled',
    '#Findings\nA |[size]| mm',
    '#Findings\nA |8 mm',
    true,
  ],
  [
    'selected words',
    '#Findings\nA |large| mass',
    '#Findings\nA large| mass',
    true,
  ],
  [
    'deleted text',
    '#Technique\nOld.|\n#Findings\nA',
    '#Technique\nNew.|\n#Findings\nA',
    false,
  ],
  [
    'a deleted section',
    '#Technique\nOld.|',
    '#Findings\nA|\n#Impression\nB',
    false,
  ],
  [
    'no cursor',
    '#Findings\nA\n#Impression\nB',
    '#Findings\nA|\n#Impression\nB',
    false,
  ],
])('resolves a remembered cursor with %s', (_name, before, after, isExact) => {
  const { blocks, selection: range } = parseEditorText(after);
  const point = describeSelection(parseEditorText(before));
  expect(resolveInsertionPoint(blocks, point)).toEqual({ range, isExact });
});

test.each([
  ['Size|', '8 mm', ' 8 mm'],
  ['(|)', '8 mm', '8 mm'],
  ['A |nodule', '8 mm', '8 mm '],
  ['Size 1|', '.5 cm', ' .5 cm'],
  ['Clear|', ', no mass', ', no mass'],
])('at %j, pads %j to %j', (source, text, expected) => {
  const { blocks, selection } = parseEditorText(source);
  expect(padInsertedText(blocks[0].text, selection, text)).toBe(expected);
});
