import { useEffect } from 'react';
import { useStores } from '../../stores/context.js';

const FIRST_LOOK_MS = 400;
const LONGEST_WAIT_MS = 30_000;

/** For an observer: whether a report's confirmation has gone out. It looks again until then. */
export default function useIsConfirmed(report) {
  const { accountStores, signedIn } = useStores().session;
  const reports = accountStores?.breachReports;
  const { id } = report;
  const isConfirmed = [report, reports?.recordOf(id).value].some(
    (known) => known?.confirmationEmailState === 'sent',
  );

  useEffect(() => {
    if (isConfirmed || !signedIn) return undefined;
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
  }, [id, isConfirmed, reports, reports?.resends, signedIn]);

  return isConfirmed;
}
