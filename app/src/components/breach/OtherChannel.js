import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import EmailRegulator from './EmailRegulator.js';

/** For the ordinary steps of signing in and linking, at which nobody is stuck yet. */
export default function OtherChannel({ premises }) {
  return (
    <Panel title={t('breach.otherChannel.title')}>
      <EmailRegulator premises={premises} />
    </Panel>
  );
}
