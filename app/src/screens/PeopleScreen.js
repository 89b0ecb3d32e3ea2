import { observer } from 'mobx-react';
import LinksPage from '../components/account/LinksPage.js';
import PeopleList from '../components/account/PeopleList.js';
import SignedIn from '../components/account/SignedIn.js';
import useFreshLinks from '../components/account/useFreshLinks.js';
import Placeholder from '../common/Placeholder.js';
import { t } from '../i18n.js';

const People = observer(function People() {
  const { list, people } = useFreshLinks();
  return (
    <LinksPage list={list} title={t('links.people.title')}>
      {people && <PeopleList people={people} />}
      {!people && list.value && !list.error && <Placeholder rows={3} />}
    </LinksPage>
  );
});

export default function PeopleScreen() {
  return (
    <SignedIn>
      <People />
    </SignedIn>
  );
}
