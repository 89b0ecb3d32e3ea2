import { observableRef } from 'mobx';
import { tileId } from '../../../rules/streetTiles.js';
import makeStore from './makeStore.js';

const TILES_REMEMBERED = 60;

/** The streets of one open map. They tell where one looked, so none is ever saved. */
export default class StreetTilesStore {
  hasAnswer = false;
  /** Those that have streets, as `{x, y, z, streets}`. They stay until the next are here. */
  tiles = [];
  #directory;
  #loaded = new Map();

  constructor(directory) {
    this.#directory = directory;
    makeStore(this, { tiles: observableRef });
  }

  /** A tile that fails is left blank, and asked for again with the next view. */
  async show(wanted, signal) {
    const tiles = await Promise.all(
      wanted.map((tile) => this.#load(tile, signal).catch(() => undefined)),
    );
    if (!signal.aborted)
      this.setTiles(tiles.filter((tile) => tile?.streets.length > 0));
  }

  setTiles(tiles) {
    this.hasAnswer = true;
    this.tiles = tiles;
  }

  async #load(tile, signal) {
    const id = tileId(tile);
    const loaded = this.#loaded.get(id) ?? {
      ...tile,
      streets: (await this.#directory.streets(id, signal)).streets,
    };
    // A Map keeps its order, so the first is the one that was needed longest ago.
    this.#loaded.delete(id);
    this.#loaded.set(id, loaded);
    if (this.#loaded.size > TILES_REMEMBERED) {
      this.#loaded.delete(this.#loaded.keys().next().value);
    }
    return loaded;
  }
}
