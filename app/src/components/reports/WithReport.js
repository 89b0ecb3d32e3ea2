import { useIsFocused, useRoute } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Outcome from '../../common/Outcome.js';
import Page from '../../common/Page.js';
import { whenInFront } from '../../device/foreground.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import { bestEffort } from '../../stores/StorageStore.js';
import ExitButton from '../safety/ExitButton.js';
import LeaveGuard from '../safety/LeaveGuard.js';

export function MissingReport() {
  return (
    <Page action={<ExitButton />} title={t('myReports.yourReport')}>
      <Outcome icon="assignment" title={t('myReports.notHere')} />
    </Page>
  );
}

/**
 * Draws `children(entry)`, a page about the saved report with this `id`. A "Keep
 * nothing" report leaves the device as soon as its code is in view.
 */
export default observer(function WithReport({ children, id }) {
  const { complaints } = useStores();
  const { params } = useRoute();
  const isFocused = useIsFocused();
  const entry = complaints.saved.byId.get(id);
  const { keepNothing, refCode } = entry ?? {};

  useEffect(() => {
    if (!keepNothing || !isFocused) return undefined;
    return whenInFront(() => {
      const shown = complaints.saved.byId.get(id);
      if (shown) bestEffort(complaints.keepNothingOf(shown));
    });
  }, [complaints, id, isFocused, keepNothing, refCode]);

  if (!entry) return <MissingReport />;
  const isOnlyShowing = () =>
    keepNothing &&
    refCode &&
    !params.knowsCode &&
    complaints.saved.byId.has(id);
  return (
    <>
      {children(entry)}
      <LeaveGuard question="code" wouldLose={isOnlyShowing} />
    </>
  );
});
