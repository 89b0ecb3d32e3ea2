import { observableRef, runInAction } from 'mobx';
import makeStore from '../makeStore.js';
import TypedText from './TypedText.js';

// A search needs no better than about 100 m, so it tells the server no more.
const coarse = (degrees) => Number(degrees.toFixed(3));

/** The "Near me" toggle, which falls back to a typed city. */
export default class NearMe {
  city = new TypedText();
  position = null;
  /** "off", "locating", "located", "denied" or "unavailable". */
  state = 'off';
  #currentPosition;

  constructor(currentPosition) {
    this.#currentPosition = currentPosition;
    makeStore(this, { position: observableRef });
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

  async toggle() {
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
