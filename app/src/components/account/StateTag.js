import Tag from '../../common/Tag.js';
import { t } from '../../i18n.js';

const LOOKS = {
  linked: { icon: 'link', tone: 'good' },
  pending: { icon: 'schedule', tone: 'warning' },
  revoked: { icon: 'link-off', tone: 'bad' },
};

export default function StateTag({ state }) {
  return <Tag {...LOOKS[state]} text={t(`links.states.${state}`)} />;
}
