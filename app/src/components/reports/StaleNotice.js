import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import useWhenReachable from '../useWhenReachable.js';

/** Says why statuses may be behind the server, and calls any `reload` when it answers again. */
export default function StaleNotice({ error, reload }) {
  useWhenReachable(Boolean(reload && error) && !error.refused, reload);
  if (!error) return null;
  return (
    <Notice
      icon="cloud-off"
      live
      text={t('myReports.stale')}
      title={t(error.status ? error.message : 'common.offline')}
      tone="warning"
    />
  );
}
