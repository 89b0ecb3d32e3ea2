import { ErrorBoundary } from 'react-error-boundary';
import { t } from '../i18n.js';
import ActionButton from './ActionButton.js';
import Outcome from './Outcome.js';
import Page from './Page.js';

function Broken({ resetErrorBoundary }) {
  return (
    <Page title={t('common.broken.bar')}>
      <Outcome
        icon="error-outline"
        text={t('common.broken.text')}
        title={t('common.broken.title')}
        tone="bad"
      >
        <ActionButton
          onPress={resetErrorBoundary}
          title={t('common.tryAgain')}
        />
      </Outcome>
    </Page>
  );
}

/** Keeps a fault in one screen from taking down the app, and its queue with it. */
export default function ScreenGuard({ children }) {
  return <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>;
}
