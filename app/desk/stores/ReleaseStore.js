import { observableRef } from 'mobx';
import { makeStore } from '../../src/shared.js';
import PhotoCache, { photoIdsOf } from './PhotoCache.js';
import { hrefOf } from './RouteStore.js';

// Always as long, so that it does not tell how many characters it hides.
const BLACKOUT = '█████';

/** A copy of some reports for someone outside, and what is blacked out of it. */
export default class ReleaseStore {
  /** The server's reply: `{ recipient, releasedAt, items }`. */
  copy = null;
  photos;
  /** For each blackout so far, the changed passages' texts by their keys. */
  steps = [];
  #desk;

  constructor(desk) {
    this.#desk = desk;
    this.photos = new PhotoCache(desk.api);
    makeStore(this, { copy: observableRef, steps: observableRef });
  }

  get photoIds() {
    return this.copy?.items.flatMap(({ report }) => photoIdsOf(report)) ?? [];
  }

  /** A passage's text as it now stands, if any of it is blacked out. */
  textOf(key) {
    return this.steps.at(-1)?.[key];
  }

  async make(request) {
    const { api, route } = this.#desk;
    this.show(await api.release(request));
    route.go(hrefOf('release'));
  }

  show(copy) {
    this.photos.clear();
    Object.assign(this, { copy, steps: [] });
    this.photos.load(this.photoIds);
  }

  /** Each of `parts` is `{ key, text, start, end }`: a passage, and what goes of it. */
  blackOut(parts) {
    const changed = parts.map(({ end, key, start, text }) => [
      key,
      text.slice(0, start) + BLACKOUT + text.slice(end),
    ]);
    const step = { ...this.steps.at(-1), ...Object.fromEntries(changed) };
    this.steps = [...this.steps, step];
  }

  undo() {
    this.steps = this.steps.slice(0, -1);
  }
}
