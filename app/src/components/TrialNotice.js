import { observer } from 'mobx-react';
import { COMMISSION_PHONE, TRIAL_NOTICE } from '../../../rules/regulator.js';
import Notice from '../common/Notice.js';
import { useStores } from '../stores/context.js';
import { t } from '../i18n.js';

/** Shown unless the server is known to be the regulator's. A report's own `trial` decides for it. */
export default observer(function TrialNotice({ trial }) {
  const { server } = useStores();
  const isTrial = trial ?? server.facts?.trial;
  if (isTrial) return <Notice text={t(TRIAL_NOTICE)} tone="warning" />;
  return isTrial === undefined && server.unreachable ? (
    <Notice
      icon="cloud-off"
      text={t('home.unconfirmed', { phone: COMMISSION_PHONE })}
      tone="warning"
    />
  ) : null;
});
