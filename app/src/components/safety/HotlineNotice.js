import { TRAFFICKING_HOTLINE } from '../../../../rules/safety.js';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { TONES } from '../../theme.js';
import PhoneLinks from './PhoneLinks.js';

export default function HotlineNotice({ live }) {
  return (
    <Notice
      icon="support"
      live={live}
      text={t('safety.hotlineText')}
      title={t('safety.hotline')}
      tone="urgent"
    >
      <PhoneLinks {...TRAFFICKING_HOTLINE} color={TONES.urgent.ink} />
    </Notice>
  );
}
