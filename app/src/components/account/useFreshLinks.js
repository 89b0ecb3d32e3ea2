import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { currentLanguage } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import useWhenReachable from '../useWhenReachable.js';

/**
 * For an observer: the signed-in account's links, loaded again whenever the
 * screen is shown, and when a server that could not be reached is back.
 */
export default function useFreshLinks() {
  const { session } = useStores();
  const { links } = session.accountStores;
  const { error, load } = links.list;
  useFocusEffect(
    useCallback(() => {
      load();
      // A change of language that could not be sent at the time.
      if (session.account.language !== currentLanguage())
        session.refreshAccount();
    }, [load, session]),
  );
  useWhenReachable(Boolean(error) && !error.refused, load);
  return links;
}
