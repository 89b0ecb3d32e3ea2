import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { currentLanguage } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

/**
 * For an observer: the signed-in account's links, loaded again whenever the
 * screen is shown. Not on reconnecting, when a queued violation report goes out.
 */
export default function useFreshLinks() {
  const { session } = useStores();
  const { links } = session.accountStores;
  const { load } = links.list;
  useFocusEffect(
    useCallback(() => {
      load();
      // A change of language that could not be sent at the time.
      if (session.account.language !== currentLanguage())
        session.refreshAccount();
    }, [load, session]),
  );
  return links;
}
