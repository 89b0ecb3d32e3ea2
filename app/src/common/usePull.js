import { useState } from 'react';

/** The props with which a pull runs `refresh`, and shows a spinner until that is done. */
export default function usePull(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }
  return { onRefresh, refreshing };
}
