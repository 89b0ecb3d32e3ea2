import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { Notice, SignInForm } from '../../src/shared.js';
import Brand from '../components/Brand.js';

export default observer(function SignInScreen({ session: { flow, notice } }) {
  useEffect(() => {
    document.title = 'Sign in · Review Desk';
  }, []);
  return (
    <div className="desk">
      <header className="bar">
        <h1>
          <Brand />
        </h1>
      </header>
      <main className="sign-in">
        <div>
          <SignInForm
            flow={flow}
            notice={notice && <Notice live text={notice} tone="warning" />}
            text="For the agency’s reviewers. A code is sent to your work address."
            title="Sign in to the desk"
          />
        </div>
      </main>
    </div>
  );
});
