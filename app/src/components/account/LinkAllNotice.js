import { StyleSheet } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import { message } from '../../../../rules/messages/message.js';
import Notice from '../../common/Notice.js';
import TaskButton from '../../common/TaskButton.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

const styles = StyleSheet.create({
  button: { marginTop: 6 },
});

/** Offers a proved holder the rest of the holder's permits. */
export default function LinkAllNotice({ link }) {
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
