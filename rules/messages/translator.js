import { createInstance } from 'i18next';
import * as en from './en/index.js';
import * as es from './es/index.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages.js';
import { readMessage } from './message.js';

function makeTranslator(language, catalog) {
  const i18next = createInstance();
  i18next.init({
    initAsync: false,
    // Views and e-mails escape whole sentences.
    interpolation: { escapeValue: false },
    lng: LANGUAGES[language].locale,
    nsSeparator: false,
    resources: { [language]: { translation: { ...catalog } } },
  });

  function t(text, params) {
    const read = readMessage(text);
    const replace = { ...read.params, ...params };
    return i18next.t(read.key, { count: replace.count, replace });
  }
  t.knows = (text) => t(text) !== readMessage(text).key;
  t.language = language;
  return t;
}

const TRANSLATORS = {
  en: makeTranslator('en', en),
  es: makeTranslator('es', es),
};

/**
 * Returns `t(message, params)` for one language. Text that is no message comes
 * back as it is.
 */
export const translator = (language) =>
  TRANSLATORS[language ?? DEFAULT_LANGUAGE];
