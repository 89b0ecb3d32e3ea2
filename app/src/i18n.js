import { observable, runInAction } from 'mobx';
import { translator } from '../../rules/messages/translator.js';
import './device/plurals.js';

const current = observable.box(translator(), { deep: false });

export const currentLanguage = () => current.get().language;

export async function speak(language) {
  runInAction(() => current.set(translator(language)));
}

/**
 * Puts a message into the current language. Call it while rendering: stores and
 * constants hold messages, and the screens are built anew when the language changes.
 */
export const t = (message, params) => current.get()(message, params);

export const isKnownMessage = (message) => current.get().knows(message);
