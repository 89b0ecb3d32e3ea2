import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { Fragment, useEffect } from 'react';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import Panel from '../../common/Panel.js';
import Placeholder from '../../common/Placeholder.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import RemoveButton from '../reports/RemoveButton.js';
import UnsentNotice from '../reports/UnsentNotice.js';
import MessageBubble from './MessageBubble.js';

function actionOf(messages, additions) {
  if (additions.some(({ status }) => status === 'draft')) return 'continue';
  return messages?.at(-1)?.from === 'agency' ? 'answer' : 'add';
}

/** The agency's messages, the reporter's additions, and the way to add more. */
export default observer(function Conversation({ entry, loading }) {
  const navigation = useNavigation();
  const { complaints, myReports } = useStores();
  const { id, status } = entry;
  const { updates } = myReports;
  const messages = updates.messages.get(id);
  const additions = complaints.book.additionsTo(id);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (messages && isFocused) updates.markRead(id);
  }, [id, isFocused, messages, entry.messagesSent, updates]);

  return (
    <Panel title={t('followUp.messages')}>
      {!messages && loading && <Placeholder rows={1} />}
      {!messages?.length && (messages || !loading) && (
        <BodyText kind="note">
          {t(messages ? 'followUp.noMessages' : 'followUp.messagesOffline')}
        </BodyText>
      )}
      {messages?.map((message, index) => (
        <MessageBubble key={index} {...message} />
      ))}
      {additions
        .filter((addition) => addition.status !== 'draft')
        .map((addition) => (
          <Fragment key={addition.id}>
            <UnsentNotice entry={addition} />
            <RemoveButton entry={addition} />
          </Fragment>
        ))}
      <ActionButton
        icon="edit"
        onPress={() => navigation.navigate('AddToReport', { reportId: id })}
        title={t(`followUp.actions.${actionOf(messages, additions)}`)}
      />
      {status === 'closed' && (
        <BodyText kind="caption">{t('followUp.addingReopens')}</BodyText>
      )}
    </Panel>
  );
});
