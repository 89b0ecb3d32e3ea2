import Line from '../../common/Line.js';
import Tag from '../../common/Tag.js';
import TaskButton from '../../common/TaskButton.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import { useStores } from '../../stores/context.js';

export default function ConfirmationState({ report }) {
  const { session, toast } = useStores();
  const sent = report.confirmationEmailState === 'sent';
  useAnnouncement(!sent && 'Confirmation pending');

  async function resend() {
    await session.mine.breachReports.resend(report);
    toast.show('The confirmation is being sent again.');
  }

  return (
    <>
      {sent ? (
        <Tag icon="mark-email-read" text="Confirmation sent" tone="good" />
      ) : (
        <Tag icon="schedule" text="Confirmation pending" tone="warning" />
      )}
      {report.canResend && (
        <Line>
          <TaskButton icon="send" task={resend} title="Resend" />
        </Line>
      )}
    </>
  );
}
