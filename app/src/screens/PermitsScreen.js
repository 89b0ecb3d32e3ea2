import { observer } from 'mobx-react';
import PermitsPage from '../components/account/PermitsPage.js';
import SignedIn from '../components/account/SignedIn.js';
import useFreshLinks from '../components/account/useFreshLinks.js';

const Permits = observer(function Permits() {
  return <PermitsPage links={useFreshLinks()} />;
});

export default function PermitsScreen() {
  return (
    <SignedIn>
      <Permits />
    </SignedIn>
  );
}
