import { observer } from 'mobx-react';
import { useEffect } from 'react';
import SignInSteps from '../components/account/SignInSteps.js';
import { useStores } from '../stores/context.js';

export default observer(function SignInScreen({ navigation }) {
  const { signedIn } = useStores().session;
  useEffect(() => {
    if (signedIn) navigation.goBack();
  }, [navigation, signedIn]);

  return <SignInSteps />;
});
