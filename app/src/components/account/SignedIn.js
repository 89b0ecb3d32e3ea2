import { observer } from 'mobx-react';
import { useStores } from '../../stores/context.js';
import SignInSteps from './SignInSteps.js';

/**
 * Shows sign-in in place of its children until there is a valid token, so that
 * signing in always leads back to where the user was. `note` goes below sign-in.
 */
export default observer(function SignedIn({ children, note }) {
  return useStores().session.signedIn ? (
    children
  ) : (
    <SignInSteps>{note}</SignInSteps>
  );
});
