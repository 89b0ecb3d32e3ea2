import { useEffect, useEffectEvent } from 'react';
import { useStores } from '../stores/context.js';

/** While a screen `isStale` for want of the server, calls `reload` as soon as it answers. */
export default function useWhenReachable(isStale, reload) {
  const { server } = useStores();
  const onReachable = useEffectEvent(() => reload());
  useEffect(
    () => (isStale ? server.whenReachable(() => onReachable()) : undefined),
    [isStale, server],
  );
}
