import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { useStores } from '../../src/shared.js';
import Button from '../common/Button.js';
import Filter from '../common/Filter.js';
import { useLoadable } from '../common/Loaded.js';

/** A ListStore's `county` filter, which takes several. */
export default observer(function CountyFilter({ list }) {
  const { api } = useStores();
  const counties = useLoadable(api.counties);
  // Typing "Travis" into a closed menu passes Tarrant on the way.
  const [isTyped, setIsTyped] = useState(false);
  useEffect(() => {
    counties.load();
  }, [counties]);

  const chosen = list.filters.county?.split(', ').filter(Boolean) ?? [];
  const choose = (names) => list.filter({ county: names.join(', ') });
  const others = counties.value?.items.filter((one) => !chosen.includes(one));
  return (
    <>
      <Filter
        any={chosen.length > 0 ? 'Add another' : 'Any'}
        label="County"
        list={list}
        name="added"
        onChange={({ added }) => added && choose([...chosen, added])}
        onFocus={() => counties.error && counties.load()}
        onKeyDownCapture={() => setIsTyped(true)}
        onPointerDown={() => setIsTyped(false)}
        options={Object.fromEntries((others ?? []).map((one) => [one, one]))}
        whole={isTyped}
      />
      {chosen.map((name) => (
        <Button
          icon="close"
          key={name}
          label={`Remove ${name}`}
          look="chip"
          onClick={() => choose(chosen.filter((other) => other !== name))}
        >
          {name}
        </Button>
      ))}
    </>
  );
});
