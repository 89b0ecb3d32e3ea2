import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { StyleSheet } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import { message } from '../../../../rules/messages/message.js';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import Notice from '../../common/Notice.js';
import Outcome from '../../common/Outcome.js';
import TaskButton from '../../common/TaskButton.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import ExportButton from '../ExportButton.js';
import ClaimsPanel from './ClaimsPanel.js';
import LinkCard from './LinkCard.js';
import LinksPage from './LinksPage.js';
import PermitList from './PermitList.js';

const styles = StyleSheet.create({
  button: { marginTop: 6 },
});

/** Offers a proved holder the rest of the holder's permits. */
function LinkAllNotice({ link }) {
  const { session, toast } = useStores();
  const { business, unlinkedPermits: count } = link;
  const owner = displayName(business.ownerName ?? business.tradeName);

  async function linkAll() {
    await session.accountStores.links.changes.linkAll(link);
    toast.show(message('links.all.done', { count }));
  }

  return (
    <Notice icon="add-link" text={t('links.all.text', { count, owner })}>
      <TaskButton
        style={styles.button}
        task={linkAll}
        title={t('links.all.button', { count })}
      />
    </Notice>
  );
}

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
