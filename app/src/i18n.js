import { observable, runInAction } from 'mobx';
import { chooseLanguage } from '../../rules/messages/languages.js';
import { declareLanguage, preferredLanguages } from './device/languages.js';
import './device/plurals.js';
import storage from './device/storage.js';
import firstTranslator from './firstTranslator.js';

const KEY = 'language';

let translator = firstTranslator;
const current = observable.box(translator(), { deep: false });

function speak(language) {
  runInAction(() => current.set(translator(language)));
  declareLanguage(language);
}

export const currentLanguage = () => current.get().language;

export function translateWith(another) {
  translator = another;
  speak(currentLanguage());
}

/** The device's language, unless the person has chosen another. */
export async function restoreLanguage() {
  const chosen = await storage.get(KEY).catch(() => null);
  speak(chooseLanguage(chosen ? [chosen] : preferredLanguages()));
}

export function switchLanguage(language) {
  speak(language);
  storage.set(KEY, language).catch(() => {});
}

/**
 * Puts a message into the current language. Call it while rendering: stores and
 * constants hold messages, and the screens are built anew when the language changes.
 */
export const t = (message, params) => current.get()(message, params);

export const isKnownMessage = (message) => current.get().knows(message);
