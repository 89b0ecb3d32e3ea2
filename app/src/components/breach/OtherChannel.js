import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import EmailRegulator from './EmailRegulator.js';

/** The deadline and the other way to report, with no word of being stuck. */
export default function OtherChannel({
  premises,
  title = t('breach.otherChannel.title'),
}) {
  return (
    <Panel title={title}>
      <EmailRegulator premises={premises} />
    </Panel>
  );
}
