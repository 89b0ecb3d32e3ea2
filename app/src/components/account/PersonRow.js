import { StyleSheet, View } from 'react-native';
import { message } from '../../../../rules/messages/message.js';
import BodyText from '../../common/BodyText.js';
import TaskButton from '../../common/TaskButton.js';
import WrappingRow from '../../common/WrappingRow.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

const styles = StyleSheet.create({
  person: { flexShrink: 1 },
});

/** An employee or another holder, as `role` says, with Remove where it is allowed. */
export default function PersonRow({ person, role }) {
  const { session, toast } = useStores();
  const { displayName, email, removable = true } = person;
  const name = displayName || email;

  async function remove() {
    await session.accountStores.links.changes.remove(person);
    toast.show(message('links.remove.done', { name }));
  }

  return (
    <WrappingRow spread>
      <View style={styles.person}>
        <BodyText>{name}</BodyText>
        {name !== email && <BodyText kind="caption">{email}</BodyText>}
      </View>
      {removable ? (
        <TaskButton
          label={t('links.remove.label', { name })}
          look="text"
          question={{
            text: t(`links.remove.text.${role}`),
            title: t('links.remove.title', { name }),
            yes: t(`links.remove.yes.${role}`),
          }}
          task={remove}
          title={t('common.remove')}
        />
      ) : (
        <BodyText kind="caption">{t('links.linkedEarlier')}</BodyText>
      )}
    </WrappingRow>
  );
}
