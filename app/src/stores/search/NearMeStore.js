import { observableRef, reaction, runInAction } from 'mobx';
import Loadable from '../Loadable.js';
import makeStore from '../makeStore.js';
import SearchText from './SearchText.js';

// A search needs no better than about 100 m, so it tells the server no more.
const coarse = (degrees) => Number(degrees.toFixed(3));

/** The "Near me" toggle, which falls back to a typed city. */
export default class NearMeStore {
  city = new SearchText();
  position = null;
  /** "off", "locating", "located", "denied" or "unavailable". */
  state = 'off';
  #cities;
  #currentPosition;
  #isFromText = false;

  constructor(directory, currentPosition) {
    this.#cities = new Loadable((signal) =>
      directory.cities(this.city.term, signal),
    );
    this.#currentPosition = currentPosition;
    makeStore(this, { position: observableRef });
  }

  /** Returns its stop. */
  start() {
    return reaction(
      () => this.city.term,
      (term) => (term ? this.#cities.load() : this.#cities.replace(undefined)),
    );
  }

  /** Cities and ZIPs that the typed text may mean, until it is one of them. */
  get suggestions() {
    const { error, value } = this.#cities;
    const cities = this.needsCity && value && !error ? value.items : [];
    const typed = this.city.term?.toLowerCase();
    return cities.some((city) => city.value.toLowerCase() === typed)
      ? []
      : cities;
  }

  get on() {
    return this.state !== 'off';
  }

  get needsCity() {
    return this.state === 'denied' || this.state === 'unavailable';
  }

  get filter() {
    return this.needsCity ? { city: this.city.term } : this.position;
  }

  chooseCity({ value }) {
    this.city.type(value);
    this.city.settle();
  }

  /** Follows a typed "near me". It turns off only what it turned on. */
  followText(isAsked) {
    if (isAsked ? this.on : !this.#isFromText) return;
    this.toggle();
    this.#isFromText = isAsked;
  }

  async toggle() {
    this.#isFromText = false;
    this.position = null;
    this.state = this.on ? 'off' : 'locating';
    if (!this.on) return;
    const outcome = await this.#currentPosition().then(
      ({ lat, lon }) => ({
        position: { lat: coarse(lat), lon: coarse(lon) },
        state: 'located',
      }),
      ({ code }) => ({ state: code === 'denied' ? code : 'unavailable' }),
    );
    runInAction(() => this.on && Object.assign(this, outcome));
  }
}
