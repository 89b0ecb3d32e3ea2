import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { Notice, SecondFactor, SignInForm } from '../../src/shared.js';
import Button from '../common/Button.js';
import Brand from '../components/Brand.js';

function Frame({ children, onCancel }) {
  useEffect(() => {
    document.title = 'Sign in · Review Desk';
  }, []);
  return (
    <div className="desk">
      <header className="bar">
        <h1>
          <Brand />
        </h1>
        {onCancel && (
          <Button icon="logout" look="quiet" onClick={onCancel}>
            Sign out
          </Button>
        )}
      </header>
      <main className="sign-in">
        <div>{children}</div>
      </main>
    </div>
  );
}

/** Both factors of signing in, in place of its children until they are given. */
export default observer(function SignInScreen({ children, session }) {
  const { api, email, flow, notice, signOut } = session;
  return email ? (
    <SecondFactor
      api={api}
      frame={(content) => <Frame onCancel={signOut}>{content}</Frame>}
    >
      {children}
    </SecondFactor>
  ) : (
    <Frame>
      <SignInForm
        flow={flow}
        notice={notice && <Notice live text={notice} tone="warning" />}
        text="For the agency’s reviewers. A code is sent to your work address."
        title="Sign in to the desk"
      />
    </Frame>
  );
});
