import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import Panel from '../../common/Panel.js';
import Placeholder from '../../common/Placeholder.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import MessageBubble from './MessageBubble.js';

/** Why a report has no messages to read or answer, if that is so. */
function obstacleOf({ anonymous, erased, followUpKey }, messages) {
  if (erased) return 'erased';
  if (followUpKey) return messages === null ? 'wrongKey' : undefined;
  return anonymous === undefined ? 'keyNotGiven' : 'keyNeverMade';
}

const Messages = observer(function Messages({ entry, loading, messages }) {
  const navigation = useNavigation();
  const { complaints } = useStores();
  const { id, messagesSent, status } = entry;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (messages && isFocused) complaints.filed.markRead(id);
  }, [complaints, id, isFocused, messages, messagesSent]);

  const next = messages?.at(-1)?.from === 'agency' ? 'answer' : 'add';
  const action = complaints.additions.for(id).started ? 'continue' : next;
  return (
    <>
      {!messages && loading && <Placeholder rows={1} />}
      {!messages?.length && (messages || !loading) && (
        <BodyText kind="note">
          {t(messages ? 'followUp.noMessages' : 'followUp.messagesOffline')}
        </BodyText>
      )}
      {messages?.map((message, index) => (
        <MessageBubble key={index} {...message} />
      ))}
      <ActionButton
        icon="edit"
        onPress={() => navigation.navigate('AddToReport', { reportId: id })}
        title={t(`followUp.actions.${action}`)}
      />
      {status === 'closed' && (
        <BodyText kind="caption">{t('followUp.addingReopens')}</BodyText>
      )}
    </>
  );
});

/** The agency's messages, the reporter's additions, and the way to add more. */
export default observer(function Conversation({ entry, loading }) {
  const navigation = useNavigation();
  const messages = useStores().complaints.filed.messages.get(entry.id);
  const obstacle = obstacleOf(entry, messages);
  return (
    <Panel title={t('followUp.messages')}>
      {obstacle ? (
        <BodyText kind="note">{t(`followUp.obstacles.${obstacle}`)}</BodyText>
      ) : (
        <Messages entry={entry} loading={loading} messages={messages} />
      )}
      {['keyNotGiven', 'wrongKey'].includes(obstacle) && (
        <ActionButton
          icon="key"
          look="outline"
          onPress={() => navigation.navigate('AddByCode', { id: entry.id })}
          title={t('followUp.enterKey')}
        />
      )}
    </Panel>
  );
});
