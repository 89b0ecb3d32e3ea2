import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import { emailAsTyped } from '../../../../rules/emailAddress.js';
import { message } from '../../../../rules/messages/message.js';
import Tag from '../../common/Tag.js';
import TaskButton from '../../common/TaskButton.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import WrappingRow from '../../common/WrappingRow.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import useConfirmationState from './useConfirmationState.js';

const styles = StyleSheet.create({
  tag: { maxWidth: '100%' },
});

const LOOKS = {
  pending: { icon: 'schedule', tone: 'warning' },
  sent: { icon: 'mark-email-read', tone: 'good' },
};

/** The state of a report's e-mail. Resend is offered until it is sent, or `always`. */
export default observer(function Confirmation({ always, children, report }) {
  const { session, toast } = useStores();
  const known = useConfirmationState(report);
  const isConfirmed = known === 'sent';
  const state = isConfirmed ? 'sent' : 'pending';
  const text = t(`breach.confirmation.${state}`);
  useAnnouncement(Boolean(known) && !isConfirmed && text);
  if (!known) return children ?? null;

  async function resend() {
    const { account, accountStores } = session;
    await accountStores.breachReports.resend(report.id);
    const email = emailAsTyped(account.email);
    toast.show(message('breach.confirmation.resending', { email }));
  }

  return (
    <WrappingRow spread>
      {children}
      <View style={styles.tag}>
        <Tag {...LOOKS[state]} text={text} />
      </View>
      {(always || !isConfirmed) && (
        <TaskButton
          icon="send"
          look="text"
          task={resend}
          title={t('breach.confirmation.resend')}
        />
      )}
    </WrappingRow>
  );
});
