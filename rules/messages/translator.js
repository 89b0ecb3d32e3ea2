import * as en from './en/index.js';
import * as es from './es/index.js';
import { DEFAULT_LANGUAGE } from './languages.js';
import makeTranslator from './makeTranslator.js';

const TRANSLATORS = {
  en: makeTranslator('en', en),
  es: makeTranslator('es', es),
};

export const translator = (language) =>
  TRANSLATORS[language ?? DEFAULT_LANGUAGE];
