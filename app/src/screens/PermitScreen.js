import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import LinkCard from '../components/account/LinkCard.js';
import LinksPage from '../components/account/LinksPage.js';
import SignedIn from '../components/account/SignedIn.js';
import useFreshLinks from '../components/account/useFreshLinks.js';
import { t } from '../i18n.js';

const Permit = observer(function Permit({ linkId, onGone }) {
  const links = useFreshLinks();
  const link = links.all.find(({ id }) => id === linkId);
  const number = link?.permitNumber;
  const isGone = useIsFocused() && !link;
  useEffect(() => {
    if (number) links.markUsed(number);
  }, [links, number]);
  useEffect(() => {
    if (isGone) onGone();
  }, [isGone, onGone]);

  return (
    <LinksPage list={links.list} title={t('links.permitTitle')}>
      {link && <LinkCard link={link} />}
    </LinksPage>
  );
});

export default function PermitScreen({ navigation, route }) {
  return (
    <SignedIn>
      <Permit linkId={route.params.linkId} onGone={navigation.goBack} />
    </SignedIn>
  );
}
