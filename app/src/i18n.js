import { observable, runInAction } from 'mobx';
import { chooseLanguage } from '../../rules/messages/languages.js';
import { translator } from '../../rules/messages/translator.js';
import { declareLanguage, preferredLanguages } from './device/languages.js';
import './device/plurals.js';
import storage from './device/storage.js';

const KEY = 'language';

const current = observable.box(translator(), { deep: false });

function applyLanguage(language) {
  runInAction(() => current.set(translator(language)));
  declareLanguage(language);
}

export const currentLanguage = () => current.get().language;

/** The device's language, unless the person has chosen another. */
export async function restoreLanguage() {
  const chosen = await storage.get(KEY).catch(() => null);
  applyLanguage(chooseLanguage(chosen ? [chosen] : preferredLanguages()));
}

export function switchLanguage(language) {
  applyLanguage(language);
  storage.set(KEY, language).catch(() => {});
}

/**
 * Puts a message into the current language. Call it while rendering: stores and
 * constants hold messages, and the screens are built anew when the language changes.
 */
export const t = (message, params) => current.get()(message, params);

export const isKnownMessage = (message) => current.get().knows(message);
