import { expect, test } from 'vitest';
import { formatPatientTitle } from './names.ts';

test.each([
  ['Ada', 'Lindqvist', 'Ada Lindqvist'],
  ['Maximiliana Aleksandra', 'Nowak', 'Nowak, Maximiliana Aleksandra'],
  ['', 'Wolfeschlegelsteinhausenberg', 'Wolfeschlegelsteinhausenberg'],
])('formats the title of "%s" "%s"', (firstName, lastName, expected) => {
  expect(formatPatientTitle({ firstName, lastName })).toBe(expected);
});
