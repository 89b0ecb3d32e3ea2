import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import Outcome from '../../common/Outcome.js';
import { t } from '../../i18n.js';
import ExportButton from '../ExportButton.js';
import ClaimsPanel from './ClaimsPanel.js';
import LinkAllNotice from './LinkAllNotice.js';
import LinkCard from './LinkCard.js';
import LinksPage from './LinksPage.js';
import PermitList from './PermitList.js';

// So few are shown whole, which saves most people a screen.
const FEW = 2;

/** The account's permits. Children go above them. */
export default observer(function PermitsPage({ children, links }) {
  const navigation = useNavigation();
  const { all, held, list, withUnlinkedPermits } = links;

  return (
    <LinksPage list={list} note={children} title={t('common.titles.permits')}>
      {list.value?.length === 0 && (
        <Outcome
          icon="link"
          text={t('links.empty.text')}
          title={t('links.empty.title')}
        />
      )}
      <ClaimsPanel links={links} />
      {withUnlinkedPermits.slice(0, FEW).map((link) => (
        <LinkAllNotice key={link.permitHolderId} link={link} />
      ))}
      {held.length > 1 && (
        <ButtonRow>
          <ActionButton
            icon="group"
            look="outline"
            onPress={() => navigation.navigate('People')}
            title={t('links.people.title')}
          />
          <ExportButton
            fetchCsv={links.codesCsv}
            name="employee-codes"
            title={t('links.code.export')}
          />
        </ButtonRow>
      )}
      {all.length > FEW ? (
        <PermitList links={all} />
      ) : (
        all.map((link) => <LinkCard key={link.id} link={link} />)
      )}
      <ActionButton
        icon="add-link"
        look={all.length > 0 ? 'outline' : 'solid'}
        onPress={() => navigation.navigate('LinkPermit')}
        title={t('links.title')}
      />
    </LinksPage>
  );
});
