import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, TRANSLATION_FORMATS } from '@arnika/domain';
import i18next from 'i18next';

const SERVER_LOCALES = join(import.meta.dirname, '../../locales');
const DOMAIN_LOCALES = join(import.meta.dirname, '../../../domain/locales');

const i18n = i18next.createInstance();

// Templates escape for their own format, so translations stay plain text.
await i18n.init({ resources: {}, interpolation: { escapeValue: false } });

function readLocaleFiles(directory) {
  return readdirSync(directory).map(fileName =>
    JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
  );
}

for (const language of LANGUAGES) {
  const bundles = [
    ...readLocaleFiles(join(SERVER_LOCALES, language)),
    ...readLocaleFiles(join(DOMAIN_LOCALES, language)).map(errors => ({
      errors,
    })),
  ];
  for (const bundle of bundles) {
    i18n.addResourceBundle(language, 'translation', bundle, true);
  }
}

for (const [name, formatValue] of Object.entries(TRANSLATION_FORMATS)) {
  i18n.services.formatter.add(name, formatValue);
}

/**
 * The text, or the object of texts, under key with values filled in.
 * values.count selects the plural form.
 */
export function translateKey(language, key, values = {}) {
  return i18n.t(key, {
    lng: language,
    replace: values,
    count: values.count,
    returnObjects: true,
  });
}
