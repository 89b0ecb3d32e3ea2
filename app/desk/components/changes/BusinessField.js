import { observer } from 'mobx-react';
import { useState } from 'react';
import { joined, Loadable, useStores } from '../../../src/shared.js';
import Choices from '../../common/Choices.js';
import Filter from '../../common/Filter.js';
import Loaded from '../../common/Loaded.js';
import useLoaded from '../../common/useLoaded.js';
import ListStore from '../../stores/ListStore.js';

const SHOWN = 6;
const NONE = { title: 'No business on record', value: '' };

const optionOf = ({ address, city, id, ownerName, tradeName }) => ({
  detail: joined([joined([address, city]), ownerName], ' · '),
  title: tradeName,
  value: id,
});

/** The businesses that a typed place may be, or any other by search. */
export default observer(function BusinessField({ name, reports }) {
  const { api } = useStores();
  const [first] = reports;
  const [search] = useState(() => ListStore.ofBusinesses(api));
  const suggested = useLoaded(
    () =>
      new Loadable(async () =>
        first.kind === 'complaint' ? api.suggestions(first) : {},
      ),
  );
  const isAttached = reports.some(({ businessId }) => businessId);

  return (
    <>
      <p>Reported as {joined([first.placeName, first.placeAddress])}</p>
      <Filter label="Search for another business" list={search} name="q" />
      <Loaded
        from={search.filters.q ? search.result : suggested}
        rows={2}
        what="businesses"
      >
        {({ items = [] }) => (
          <>
            {items.length === 0 && <p>None found. Try a name and a city.</p>}
            <Choices
              name={name}
              numbered={false}
              options={[
                ...items.slice(0, SHOWN).map(optionOf),
                ...(isAttached ? [NONE] : []),
              ]}
            />
          </>
        )}
      </Loaded>
    </>
  );
});
