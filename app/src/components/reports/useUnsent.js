import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import { whyUnsent } from './wordsOf.js';

const NEEDS_MENDING = ['edited', 'refused', 'tooLarge'];
const WORTH_RETRYING = ['device', 'server', 'slow', 'tooLarge'];

/** For an observer: why an entry is unsent, and its `actions`, as a Notice's props. */
export default function useUnsent(entry) {
  const navigation = useNavigation();
  const { sender } = useStores().complaints.queue;
  const { id, keepNothing, kind, reportId, status } = entry;
  const { reason, text, title } = whyUnsent(entry, sender);
  const failed = status === 'failed';

  const mend = {
    onPress: () =>
      kind === 'addition'
        ? navigation.navigate('AddToReport', { mendId: id, reportId })
        : navigation.navigate('Complaint', { mendId: id }),
    title: t(failed ? 'myReports.fix' : 'myReports.edit'),
  };
  const send = {
    busy: sender.attempts.has(id),
    onPress: () => sender.sendNow(id),
    title: t(reason === 'keptApart' ? 'myReports.sendNow' : 'common.tryAgain'),
  };
  return {
    actions: [
      (reason === 'keptApart' || WORTH_RETRYING.includes(reason)) && send,
      // The form would show a private report to whoever holds the phone.
      (!keepNothing || NEEDS_MENDING.includes(reason)) && mend,
    ].filter(Boolean),
    icon: failed ? 'error-outline' : 'schedule-send',
    text,
    title,
    tone: failed ? 'bad' : 'warning',
  };
}
