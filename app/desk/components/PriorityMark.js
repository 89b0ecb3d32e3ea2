import { Icon } from '../common/Button.js';
import { PRIORITIES } from '../labels.js';

const ICONS = {
  high: 'keyboard-double-arrow-up',
  normal: 'remove',
  urgent: 'error',
};

export default function PriorityMark({ priority }) {
  return (
    <span className={`priority ${priority}`}>
      <Icon name={ICONS[priority]} size={15} />
      <span>{PRIORITIES[priority]}</span>
    </span>
  );
}
