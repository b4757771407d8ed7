import { TRANSLATION_FORMATS } from '@arnika/domain';
import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The app's `t` for Node, which cannot import src/i18n without a bundler. */
export async function createTranslator(language) {
  const directory = new URL(`../../src/i18n/${language}/`, import.meta.url);
  const translation = Object.fromEntries(
    readdirSync(directory)
      .filter(file => file.endsWith('.json'))
      .map(file => [
        path.basename(file, '.json'),
        JSON.parse(readFileSync(new URL(file, directory))),
      ]),
  );
  const i18n = createInstance();
  const t = await i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  for (const [name, formatValue] of Object.entries(TRANSLATION_FORMATS)) {
    i18n.services.formatter.add(name, formatValue);
  }
  return t;
}
