import { runInAction } from 'mobx';
import makeStore from '../makeStore.js';

// A fix from Wi-Fi is within this. An "approximate" one is off by kilometers.
const MAX_ERROR_METERS = 200;

export const isApproximate = ({ accuracy }) => accuracy > MAX_ERROR_METERS;

/** The device's position, as the place of the incident in a form's `values.position`. */
export default class PositionPick {
  busy = false;
  /** Why there is none: "denied", "unavailable", "approximate" or "place_changed". */
  trouble = undefined;
  #currentPosition;
  #form;
  #turn = 0;

  constructor({ currentPosition, form }) {
    this.#currentPosition = currentPosition;
    this.#form = form;
    makeStore(this);
  }

  async add() {
    const turn = (this.#turn += 1);
    this.busy = true;
    this.trouble = undefined;
    const outcome = await this.#currentPosition().then(
      ({ accuracy, lat, lon }) =>
        isApproximate({ accuracy })
          ? { trouble: 'approximate' }
          : { position: { lat, lon } },
      ({ code }) => ({ trouble: code === 'denied' ? code : 'unavailable' }),
    );
    if (turn === this.#turn) runInAction(() => this.#end(outcome));
  }

  /** Removes the position, and ignores one that is still being found. */
  remove() {
    this.#end({});
  }

  /** A position says where one place is, so it never follows the report to another. */
  leavePlace() {
    if (this.busy || this.#form.values.position) {
      this.#end({ trouble: 'place_changed' });
    }
  }

  /** For a form that starts anew. */
  reset() {
    this.#turn += 1;
    this.busy = false;
    this.trouble = undefined;
  }

  #end({ position = null, trouble }) {
    this.reset();
    this.trouble = trouble;
    this.#form.set({ position });
  }
}
