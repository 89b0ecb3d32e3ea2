import { chooseLanguage } from '../../../rules/messages/languages.js';
import { declareLanguage, preferredLanguages } from '../device/languages.js';
import { currentLanguage, speak } from '../i18n.js';
import { bestEffort } from './inOrder.js';

const KEY = 'language';

/** The device's language, until the person chooses another. */
export default class LanguageStore {
  #storage;

  constructor({ storage }) {
    this.#storage = storage;
  }

  get current() {
    return currentLanguage();
  }

  async restore() {
    const chosen = await this.#storage.get(KEY);
    await this.#use(chooseLanguage(chosen ? [chosen] : preferredLanguages()));
  }

  async choose(language) {
    await this.#use(language);
    await bestEffort(this.#storage.set(KEY, language));
  }

  async #use(language) {
    await speak(language);
    declareLanguage(language);
  }
}
