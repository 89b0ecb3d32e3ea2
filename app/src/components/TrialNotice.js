import { observer } from 'mobx-react';
import { COMMISSION_PHONE } from '../../../rules/regulator.js';
import Notice from '../common/Notice.js';
import { useStores } from '../stores/context.js';
import { t } from '../i18n.js';
import { PALETTE } from '../theme.js';
import PhoneLinks from './safety/PhoneLinks.js';

/** Shown unless the server is known to be the regulator's. A report's own `trial` decides for it. */
export default observer(function TrialNotice({ trial }) {
  const { server } = useStores();
  const isTrial = trial ?? server.facts?.trial;
  if (!(isTrial ?? server.unreachable)) return null;
  return (
    <Notice
      icon={isTrial ? undefined : 'cloud-off'}
      text={t(isTrial ? 'home.trial' : 'home.unconfirmed')}
      tone="warning"
    >
      <PhoneLinks call={COMMISSION_PHONE} color={PALETTE.amberInk} />
    </Notice>
  );
});
