import { useEffect } from 'react';
import { useStores } from '../../stores/context.js';

/** The signed-in account's links, loaded again when the screen opens. */
export default function useFreshLinks() {
  const { links } = useStores().session.accountStores;
  useEffect(() => {
    links.list.load();
  }, [links]);
  return links;
}
