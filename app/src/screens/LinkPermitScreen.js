import LinkSteps from '../components/account/LinkSteps.js';
import SignedIn from '../components/account/SignedIn.js';

export default function LinkPermitScreen({ navigation }) {
  return (
    <SignedIn>
      <LinkSteps onLinked={() => navigation.goBack()} />
    </SignedIn>
  );
}
