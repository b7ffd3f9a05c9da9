import { globSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';

const LANGUAGES_DIRECTORY = `${import.meta.dirname}/../../../app/src/localization/languages`;

/** The app's own texts, so that a test finds a control in either language. */
export const translations = createInstance({
  resources: {},
  interpolation: { escapeValue: false },
});
await translations.init();

for (const language of ['en', 'pl']) {
  for (const path of globSync(`${LANGUAGES_DIRECTORY}/${language}/*.json`)) {
    const texts = JSON.parse(readFileSync(path, 'utf8'));
    translations.addResourceBundle(language, 'translation', texts, true);
  }
}
