import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  AppToast,
  isSiteDataBlocked,
  LoadFailure,
  Notice,
  StoresContext,
} from '../src/shared.js';
import Button from './common/Button.js';
import Dialog, { DialogHost } from './common/Dialog.js';
import { ignoreStrayClicks, listenForShortcuts } from './common/input.js';
import DeskBar from './components/DeskBar.js';
import UndoBar from './components/UndoBar.js';
import AuditScreen from './screens/AuditScreen.js';
import BusinessesScreen from './screens/BusinessesScreen.js';
import ClaimsScreen from './screens/ClaimsScreen.js';
import EntryScreen from './screens/EntryScreen.js';
import QueueScreen from './screens/QueueScreen.js';
import ReleaseScreen from './screens/ReleaseScreen.js';
import StatisticsScreen from './screens/StatisticsScreen.js';
import DeskStores from './stores/DeskStores.js';
import { IDLE_MINUTES } from './stores/SessionStore.js';

const forSupervisors = ({ isSupervisor }) => isSupervisor;

/** `count` names a figure of /admin/queue. The bar offers a page if `isOffered`. */
const PAGES = {
  queue: { count: 'open', Screen: QueueScreen, title: 'Queue' },
  enter: { Screen: EntryScreen, title: 'Enter a report' },
  businesses: { Screen: BusinessesScreen, title: 'Businesses' },
  claims: {
    count: 'pendingClaims',
    isOffered: forSupervisors,
    Screen: ClaimsScreen,
    title: 'Claims',
  },
  statistics: { Screen: StatisticsScreen, title: 'Statistics' },
  audit: {
    isOffered: forSupervisors,
    Screen: AuditScreen,
    title: 'Audit record',
  },
  release: {
    isOffered: ({ release }) => release.copy,
    Screen: ReleaseScreen,
    title: 'Release copy',
  },
};

const Broken = ({ resetErrorBoundary }) => (
  <LoadFailure
    error={{ code: 'broken', message: 'All that was saved is safe.' }}
    onRetry={resetErrorBoundary}
    title="This page went wrong"
  />
);

const IdleWarning = ({ onStay }) => (
  <Dialog onClose={onStay} title="Still there?">
    <p>{`The desk signs out after ${IDLE_MINUTES} idle minutes, which is less than two minutes from now. Any key keeps you signed in.`}</p>
    <footer>
      <Button look="solid" onClick={onStay}>
        Stay signed in
      </Button>
    </footer>
  </Dialog>
);

/**
 * The desk of one sign-in. All that it has loaded goes when it does.
 *
 * A browser's translation replaces text nodes, and React survives that only where
 * a text is its element's one child. So no text on the desk has a sibling.
 */
export default observer(function Shell({ session }) {
  const [stores] = useState(() => new DeskStores(session, Object.keys(PAGES)));
  const { page, parts } = stores.route;
  const { Screen, title } = PAGES[page];
  const { hasShortcuts } = session;

  useEffect(() => stores.start(), [stores]);
  useEffect(ignoreStrayClicks, []);
  useEffect(() => {
    const hint = () =>
      stores.toast.show('Typing does nothing here. Click a field first.');
    return hasShortcuts ? listenForShortcuts(hint) : undefined;
  }, [hasShortcuts, stores]);
  useEffect(() => {
    document.title = `${title} · Review Desk`;
  }, [title]);

  return (
    <StoresContext value={stores}>
      <ErrorBoundary FallbackComponent={Broken}>
        <DialogHost>
          <div className="desk">
            <DeskBar pages={PAGES} />
            {isSiteDataBlocked && (
              <Notice
                text="This browser blocks site data, so nothing will be kept: a reload signs you out."
                tone="warning"
              />
            )}
            <main>
              <h1 className="visually-hidden">{title}</h1>
              <ErrorBoundary FallbackComponent={Broken} resetKeys={[parts]}>
                <Screen />
              </ErrorBoundary>
            </main>
            <UndoBar />
          </div>
        </DialogHost>
      </ErrorBoundary>
      {session.isAboutToEnd && <IdleWarning onStay={session.touch} />}
      <AppToast />
    </StoresContext>
  );
});
