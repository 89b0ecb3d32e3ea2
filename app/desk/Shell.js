import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppToast, LoadFailure, StoresContext } from '../src/shared.js';
import useShortcuts from './common/useShortcuts.js';
import DeskBar from './components/DeskBar.js';
import IdleWarning from './components/IdleWarning.js';
import AuditScreen from './screens/AuditScreen.js';
import BusinessesScreen from './screens/BusinessesScreen.js';
import ClaimsScreen from './screens/ClaimsScreen.js';
import QueueScreen from './screens/QueueScreen.js';
import StatisticsScreen from './screens/StatisticsScreen.js';
import DeskStores from './stores/DeskStores.js';

const PAGES = {
  queue: { count: 'open', Screen: QueueScreen, title: 'Queue' },
  businesses: { Screen: BusinessesScreen, title: 'Businesses' },
  claims: { count: 'pendingClaims', Screen: ClaimsScreen, title: 'Claims' },
  statistics: { Screen: StatisticsScreen, title: 'Statistics' },
  audit: { Screen: AuditScreen, title: 'Audit record' },
};

const Broken = ({ resetErrorBoundary }) => (
  <LoadFailure
    error={{ code: 'broken', message: 'All that was saved is safe.' }}
    onRetry={resetErrorBoundary}
    title="This page went wrong"
  />
);

/** The desk of one sign-in. All that it has loaded goes when it does. */
export default observer(function Shell({ session }) {
  const [stores] = useState(() => new DeskStores(session, Object.keys(PAGES)));
  const { page, parts } = stores.route;
  const { Screen, title } = PAGES[page];

  useEffect(() => stores.start(), [stores]);
  useEffect(() => {
    document.title = `${title} · Review Desk`;
  }, [title]);
  useShortcuts(session.hasShortcuts);

  return (
    <StoresContext value={stores}>
      <div className="desk">
        <DeskBar pages={PAGES} />
        <main>
          <h1 className="visually-hidden">{title}</h1>
          <ErrorBoundary FallbackComponent={Broken} resetKeys={[parts]}>
            <Screen />
          </ErrorBoundary>
        </main>
        {session.isAboutToEnd && <IdleWarning />}
      </div>
      <AppToast />
    </StoresContext>
  );
});
