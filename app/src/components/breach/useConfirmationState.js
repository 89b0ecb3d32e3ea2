import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../../stores/context.js';

const FIRST_LOOK_MS = 400;
const LONGEST_WAIT_MS = 30_000;

/**
 * For an observer: pending, sent or failed, or null for a report that has no
 * confirmation. While its screen is shown, it looks again until it is sent.
 */
export default function useConfirmationState(report) {
  const { accountStores, signedIn } = useStores().session;
  const reports = accountStores?.breachReports;
  const { id } = report;
  const listed = report.confirmationEmailState;
  const fetched = reports?.recordOf(id).value?.confirmationEmailState;
  const state = listed === 'sent' ? listed : (fetched ?? listed);
  const isOwed = state === 'pending' || state === 'failed';

  const isWatched = useIsFocused() && signedIn && isOwed;

  useEffect(() => {
    if (!isWatched) return undefined;
    let timer;
    let isWanted = true;
    function lookIn(wait) {
      timer = setTimeout(async () => {
        await reports.refresh(id);
        if (isWanted) lookIn(Math.min(wait * 2, LONGEST_WAIT_MS));
      }, wait);
    }
    lookIn(FIRST_LOOK_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [id, isWatched, reports, reports?.resends]);

  return state;
}
