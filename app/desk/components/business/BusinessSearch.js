import { observer } from 'mobx-react';
import { useState } from 'react';
import { joined, useStores } from '../../../src/shared.js';
import Filter from '../../common/Filter.js';
import Loaded from '../../common/Loaded.js';
import ListStore from '../../stores/ListStore.js';

const SHOWN = 6;

/** A business as one of some Choices. */
export const businessOption = ({
  address,
  city,
  id,
  ownerName,
  tradeName,
}) => ({
  detail: joined([joined([address, city]), ownerName], ' · '),
  title: tradeName,
  value: id,
});

/**
 * A search box, and `children(businesses)` for its first matches. While it is
 * empty they are those of `suggested`, a Loadable, if there is one.
 */
export default observer(function BusinessSearch({
  children,
  label,
  suggested,
}) {
  const { api } = useStores();
  const [search] = useState(() => ListStore.ofBusinesses(api));
  const source = search.filters.q ? search : suggested;
  return (
    <>
      <Filter
        label={label}
        list={search}
        name="q"
        placeholder="Name and city, or permit number"
      />
      {source && (
        <Loaded from={source} rows={2} what="businesses">
          {({ items = [] }) =>
            items.length > 0 ? (
              children(items.slice(0, SHOWN))
            ) : (
              <p>None found. Try a name and a city.</p>
            )
          }
        </Loaded>
      )}
    </>
  );
});
