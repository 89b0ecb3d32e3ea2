import TaskButton from '../../common/TaskButton.js';
import { useStores } from '../../stores/context.js';

export default function ResendButton({ report }) {
  const { session, toast } = useStores();

  async function resend() {
    await session.accountStores.breachReports.resend(report.id);
    toast.show('The confirmation is being sent again.');
  }

  return <TaskButton icon="send" look="text" task={resend} title="Resend" />;
}
