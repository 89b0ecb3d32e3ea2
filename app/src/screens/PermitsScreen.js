import PermitsPage from '../components/account/PermitsPage.js';
import SignedIn from '../components/account/SignedIn.js';
import useFreshLinks from '../components/account/useFreshLinks.js';

function Permits() {
  return <PermitsPage links={useFreshLinks()} />;
}

export default function PermitsScreen() {
  return (
    <SignedIn>
      <Permits />
    </SignedIn>
  );
}
