import Tag from '../../common/Tag.js';
import useAnnouncement from '../../common/useAnnouncement.js';

const SENT = {
  icon: 'mark-email-read',
  text: 'Confirmation sent',
  tone: 'good',
};
const PENDING = {
  icon: 'schedule',
  text: 'Confirmation pending',
  tone: 'warning',
};

export default function ConfirmationState({ report }) {
  const isSent = report.confirmationEmailState === 'sent';
  useAnnouncement(!isSent && PENDING.text);
  return <Tag {...(isSent ? SENT : PENDING)} />;
}
