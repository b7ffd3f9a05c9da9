import type { TextRun } from './blocks.ts';

const BASELINE_CHARACTERS = '0123456789+-−() ';
const SCRIPT_FORMS = {
  superscript: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾ ', prefix: '^' },
  subscript: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₍₎ ', prefix: '_' },
} as const;

/** A run's text for where it can't be raised or lowered: 10<sup>3</sup> must not read 103. */
export function formatRunText({ text, marks }: TextRun): string {
  const script = marks.find(
    (mark) => mark === 'superscript' || mark === 'subscript',
  );
  // Letters, as in "5th" or "SUVmax", read correctly on the baseline.
  if (!script || !/\d/.test(text)) return text;
  const { characters, prefix } = SCRIPT_FORMS[script];
  const forms = [...text].map(
    (character) => characters[BASELINE_CHARACTERS.indexOf(character)],
  );
  return forms.includes(undefined) ? `${prefix}(${text})` : forms.join('');
}
