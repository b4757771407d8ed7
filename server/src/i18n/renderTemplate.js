import { join } from 'node:path';
import { Eta } from 'eta';
import { translateKey } from './translateKey.js';

const eta = new Eta({
  views: join(import.meta.dirname, '../../templates'),
  cache: true,
});

/**
 * Renders server/templates/<name>.eta as HTML. The template gets data, plus
 * `it.language` and `it.t(key, values)`; `<%= %>` escapes its value.
 */
export function renderTemplate(name, language, data) {
  const t = (key, values) => translateKey(language, key, values);
  return eta.render(`/${name}`, { ...data, language, t });
}
