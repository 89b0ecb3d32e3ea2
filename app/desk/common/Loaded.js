import { observer } from 'mobx-react';
import { LoadFailure, Placeholder } from '../../src/shared.js';

/** Shows `children(value)` once a Loadable has one. `what` names it in a failure. */
export default observer(function Loaded({
  children,
  from,
  onRetry = from.load,
  rows,
  what,
}) {
  if (from.error) {
    const title = `Could not load ${what}`;
    return <LoadFailure error={from.error} onRetry={onRetry} title={title} />;
  }
  return from.value ? children(from.value) : <Placeholder rows={rows} />;
});
