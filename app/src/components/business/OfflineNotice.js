import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';

/** The tag on whatever comes from the cache. */
export default function OfflineNotice({ onRetry, text }) {
  return (
    <Notice
      actions={[{ onPress: onRetry, title: t('common.tryAgain') }]}
      icon="cloud-off"
      live
      text={text}
      title={t('common.offline')}
      tone="warning"
    />
  );
}
