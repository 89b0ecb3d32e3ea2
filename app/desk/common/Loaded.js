import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import {
  Loadable,
  LoadFailure,
  Notice,
  Placeholder,
  useStores,
} from '../../src/shared.js';

/** A Loadable that lasts as long as the view. */
export const useLoadable = (fetch) => useState(() => new Loadable(fetch))[0];

/**
 * Loads a Loadable or a ListStore, shows `children(value)`, and has it refreshed
 * for as long as it is on screen. `what` names it in a failure.
 */
export default observer(function Loaded({ children, from, rows, what }) {
  const { refresher } = useStores();
  useEffect(() => refresher.watch(from), [from, refresher]);

  const { error, load, value } = from;
  if (error && (refresher.isRefused(from) || !value)) {
    const title = `Could not load ${what}`;
    return <LoadFailure error={error} onRetry={load} title={title} />;
  }
  if (!value) return <Placeholder rows={rows} />;
  return (
    <>
      {error && (
        <Notice
          actions={[{ onPress: load, title: 'Try again' }]}
          text={`Could not refresh ${what}, so this may be out of date.`}
          tone="warning"
        />
      )}
      {children(value)}
    </>
  );
});
