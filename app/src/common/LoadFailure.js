import ActionButton from './ActionButton.js';
import Outcome from './Outcome.js';
import { t } from '../i18n.js';

export default function LoadFailure({ error, onRetry, title }) {
  const [fieldMessage] = Object.values(error.fields ?? {});
  return (
    <Outcome
      icon={error.code ? 'error-outline' : 'cloud-off'}
      text={t(fieldMessage ?? error.message)}
      title={title}
      tone="bad"
    >
      <ActionButton
        icon="refresh"
        onPress={onRetry}
        title={t('common.tryAgain')}
      />
    </Outcome>
  );
}
