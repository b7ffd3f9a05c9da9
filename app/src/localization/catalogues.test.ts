import { ERROR_STATUSES } from '@sagitta/core/api/errors.ts';
import { expect, test } from 'vitest';
import { catalogues } from './catalogues.ts';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listTexts = (language) =>
  catalogues.flatMap((catalogue) => flattenTexts(catalogue[language]));
const listKeys = (language) => listTexts(language).map(([key]) => key);
const listBaseKeys = (language) =>
  new Set(listKeys(language).map((key) => key.replace(PLURAL_SUFFIX, '')));

test('has the same texts in English and Polish', () => {
  const difference = listBaseKeys('en').symmetricDifference(listBaseKeys('pl'));
  expect([...difference]).toEqual([]);
});

test('has the same placeholders in English and Polish', () => {
  const [english, polish] = ['en', 'pl'].map(
    (language) =>
      new Set(
        listTexts(language).flatMap(([key, text]) =>
          (text.match(/\{\{.*?\}\}/g) ?? []).map(
            (placeholder) => key.replace(PLURAL_SUFFIX, '') + placeholder,
          ),
        ),
      ),
  );
  expect([...english.symmetricDifference(polish)]).toEqual([]);
});

test.each(['en', 'pl'])('defines each key once in %s', (language) => {
  const keys = listKeys(language);
  expect(keys.filter((key, index) => keys.indexOf(key) < index)).toEqual([]);
});

test.each(['en', 'pl'])('has every plural form in %s', (language) => {
  const keys = listKeys(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const missingKeys = keys
    .filter((key) => key.endsWith('_one'))
    .flatMap((key) =>
      pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    )
    .filter((key) => !keys.includes(key));
  expect(missingKeys).toEqual([]);
});

test('has a text for every error code', () => {
  const keys = listBaseKeys('en');
  expect(
    Object.keys(ERROR_STATUSES).filter((code) => !keys.has(`errors.${code}`)),
  ).toEqual([]);
});
