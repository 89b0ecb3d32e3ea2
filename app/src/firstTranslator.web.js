import enCommon from '../../rules/messages/en/common.js';
import enHome from '../../rules/messages/en/home.js';
import esCommon from '../../rules/messages/es/common.js';
import esHome from '../../rules/messages/es/home.js';
import { DEFAULT_LANGUAGE } from '../../rules/messages/languages.js';
import makeTranslator from '../../rules/messages/makeTranslator.js';

// Only Home's words, until wholeCatalog.js arrives.
const CATALOGS = {
  en: { common: enCommon, home: enHome },
  es: { common: esCommon, home: esHome },
};

export default (language = DEFAULT_LANGUAGE) =>
  makeTranslator(language, CATALOGS[language]);
