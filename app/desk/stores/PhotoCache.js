import { Loadable } from '../../src/shared.js';

/** The photos of a report, and of what was added to it. */
export const photoIdsOf = (record) =>
  [record, ...(record.additions ?? [])].flatMap((one) => one.photoIds ?? []);

/** Photos held in memory, each a Loadable of its address there. */
export default class PhotoCache {
  #api;
  #photos = new Map();

  constructor(api) {
    this.#api = api;
  }

  get(id) {
    if (!this.#photos.has(id)) {
      const fetch = async (signal) => {
        const blob = await this.#api.photo(id);
        return signal.aborted ? undefined : URL.createObjectURL(blob);
      };
      this.#photos.set(id, new Loadable(fetch));
    }
    return this.#photos.get(id);
  }

  load(ids) {
    for (const photo of ids.map((id) => this.get(id))) {
      if (!photo.value && !photo.loading) photo.load();
    }
  }

  isLoading(ids) {
    return ids.some((id) => this.get(id).loading);
  }

  clear() {
    for (const photo of this.#photos.values()) {
      URL.revokeObjectURL(photo.value);
      photo.replace(undefined);
    }
  }
}
