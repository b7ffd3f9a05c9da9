import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToPlainText, createParagraphs } from './blocks.ts';
import { formatRunText } from './formatRunText.ts';
import { ElementDepthError, parseReportHtml } from './parseReportHtml.ts';
import { sanitizeReportHtml } from './sanitizeReportHtml.ts';
import { serializeBlocks } from './serializeBlocks.ts';

const ALLOWED_TAG =
  /<(\/?(h2|p|ul|ol|li|strong|em|u|s|sup|sub)|br|ol start="\d+"|mark data-ai-suggested=""|\/mark)>/g;

const buildWordListItem = (marker, text, font = 'Calibri') =>
  `<p class=MsoListParagraph style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='font-family:${font}'><span\nstyle='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span></span></span><![endif]>${text}<o:p></o:p></p>`;

test.each([
  '<h2>Findings</h2><p>Nodes &lt;5 mm &amp; <strong>stable</strong>.</p><p></p>',
  '<ol start="3"><li>One<br>two</li><li></li></ol><ul><li>Three</li></ul>',
  '<p><mark data-ai-suggested=""><em>Nodule</em></mark> 10<sup>3</sup> <s>left</s></p>',
])('keeps %s', (html) => {
  expect(sanitizeReportHtml(html)).toBe(html);
});

test.each([
  [
    'an unescaped comparison',
    'Nodes <5 mm, ratio > 2',
    '<p>Nodes &lt;5 mm, ratio &gt; 2</p>',
  ],
  [
    'scripts, handlers and links',
    '<p onclick="f()">A<script>f()</script><img src=x onerror=f()> <a href="javascript:f()">B</a><svg onload=f()><text>C</text></svg></p>',
    '<p>A B</p>',
  ],
  [
    "TipTap's list items",
    '<ol><li><p>A</p></li><li><p></p></li></ol>',
    '<ol><li>A</li><li></li></ol>',
  ],
  [
    "a WebView's blocks",
    '<div><b>A</b>&nbsp;</div><div><br></div><p><ul><li>B</li></ul></p>C',
    '<p><strong>A</strong></p><p></p><ul><li>B</li></ul><p>C</p>',
  ],
  [
    "Word's preamble and hidden text",
    `<html><head><style>p{color:red}</style><!--[if gte mso 9]><xml>Normal</xml><![endif]--></head><body>\n<p class=MsoNormal><span lang=EN-GB style='color:red'>No\nchange<span style='display:none;mso-hide:all'>note</span>.<o:p></o:p></span></p>\n</body></html>`,
    '<p>No change.</p>',
  ],
  [
    "Word's lists",
    buildWordListItem('1.', 'A') +
      buildWordListItem('2.', 'B') +
      buildWordListItem('·', 'C', 'Symbol') +
      buildWordListItem('b)', 'D'),
    '<ol><li>A</li><li>B</li></ol><ul><li>C</li></ul><p>b) D</p>',
  ],
  [
    "Word's Symbol font",
    `<span style='font-family:Symbol'>£</span> 5 <span style='font-family:Symbol'><span style='mso-char-type:symbol'>m</span></span>m`,
    '<p>≤ 5 μm</p>',
  ],
  [
    "Word's diameter sign and AutoCorrect arrow",
    `<font face="Symbol">Æ</font> 8 <span style='font-family:Wingdings;mso-ascii-font-family:Calibri'>à</span> 12 mm, <span style='font-family:"Symbol",serif'>k/l</span> <span style='font-family:Symbola'>mm</span>`,
    '<p>∅ 8 → 12 mm, κ/λ mm</p>',
  ],
  [
    "Google Docs' wrapper",
    '<b style="font-weight:normal"><p>A <span style="font-weight:700">B</span></p></b>',
    '<p>A <strong>B</strong></p>',
  ],
  [
    'a table',
    '<table><tr><td><p>Node</p></td><td>1</td><td>2</td></tr><tr><td>Mass</td><td></td><td>3</td></tr></table>',
    '<p>Node | 1 | 2</p><p>Mass | | 3</p>',
  ],
  [
    'a table whose first cell is empty',
    '<table><tr><td></td><td>2025</td></tr></table>',
    '<p>| 2025</p>',
  ],
  ['control characters', '<p>A\u0000B</p>', '<p>AB</p>'],
])('cleans %s', (_name, html, expected) => {
  expect(sanitizeReportHtml(html)).toBe(expected);
});

test('writes only allowed tags, and is idempotent', async () => {
  const tagName = fc.constantFrom(
    ...'p div h1 ul ol li b sup br pre table tr td script svg textarea img mark'.split(
      ' ',
    ),
  );
  const attribute = fc.constantFrom(
    '',
    ' onerror=f()',
    ' start="2>"',
    ' start=7',
    ' data-ai-suggested',
    ' style="mso-list:Ignore"',
  );
  const token = fc.oneof(
    fc.tuple(tagName, attribute).map(([name, text]) => `<${name}${text}>`),
    tagName.map((name) => `</${name}>`),
    fc.constantFrom(
      '<',
      '>',
      '&lt;',
      '&amp;',
      '&nbsp;',
      ' ',
      '\n',
      '<!--',
      '-->',
      '1.',
    ),
    fc.string({ maxLength: 4 }),
  );
  await fc.assert(
    fc.property(fc.array(token, { maxLength: 30, size: 'max' }), (tokens) => {
      const html = sanitizeReportHtml(tokens.join(''));
      expect(html.replace(ALLOWED_TAG, '')).not.toMatch(/[<>]/);
      expect(sanitizeReportHtml(html)).toBe(html);
    }),
    { numRuns: 2000 },
  );
});

test('keeps every word of plain text', async () => {
  await fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      (text) => {
        const blocks = parseReportHtml(serializeBlocks(createParagraphs(text)));
        expect(convertToPlainText(blocks).match(/\S+/g)).toEqual(
          text.match(/\S+/g),
        );
      },
    ),
  );
});

test('refuses nesting past the limit', () => {
  expect(() => parseReportHtml('<div>'.repeat(201))).toThrow(ElementDepthError);
});

test.each([
  ['-3', 'superscript', '⁻³'],
  ['2', 'subscript', '₂'],
  ['99m', 'superscript', '^(99m)'],
  ['th', 'superscript', 'th'],
])('formats %s as %s without a baseline shift', (text, mark, expected) => {
  expect(formatRunText({ text, marks: [mark] })).toBe(expected);
});
