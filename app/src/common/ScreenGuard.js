import { ErrorBoundary } from 'react-error-boundary';
import ActionButton from './ActionButton.js';
import Outcome from './Outcome.js';
import Page from './Page.js';

function Broken({ resetErrorBoundary }) {
  return (
    <Page title="Something went wrong">
      <Outcome
        icon="error-outline"
        text="Your reports and drafts are still saved on this device."
        title="This screen could not be shown"
        tone="bad"
      >
        <ActionButton onPress={resetErrorBoundary} title="Try again" />
      </Outcome>
    </Page>
  );
}

/** Keeps a fault in one screen from taking down the app, and its queue with it. */
export default function ScreenGuard({ children }) {
  return <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>;
}
