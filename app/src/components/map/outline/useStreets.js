import { useEffect, useState } from 'react';
import { MAX_TILE_ZOOM, tilesOver } from '../../../../../rules/streetTiles.js';
import { useStores } from '../../../stores/context.js';
import StreetTilesStore from '../../../stores/StreetTilesStore.js';
import { viewBounds } from '../camera.js';

/** The store of the streets in a view. It ends with the map. */
export default function useStreets(camera, size) {
  const { directory } = useStores();
  const [store] = useState(() => new StreetTilesStore(directory));
  // A tile is drawn at 512 points or more, so that a few of them fill a phone.
  const z = Math.min(Math.floor(camera.zoom) - 1, MAX_TILE_ZOOM);
  const wanted = JSON.stringify(tilesOver(viewBounds(camera, size), z));
  useEffect(() => {
    const interest = new AbortController();
    store.show(JSON.parse(wanted), interest.signal);
    return () => interest.abort();
  }, [store, wanted]);
  return store;
}
