import { useEffect, useState } from 'react';

/** Makes a store once, or takes one that lasts, and loads it when the view appears. */
export default function useLoaded(store) {
  const [kept] = useState(store);
  useEffect(() => {
    kept.load();
  }, [kept]);
  return kept;
}
