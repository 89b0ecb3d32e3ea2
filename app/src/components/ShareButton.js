import TaskButton from '../common/TaskButton.js';
import { shareText } from '../device/sharing.js';
import { useStores } from '../stores/context.js';

/** Shares `text()`, or copies it in a browser that cannot share. */
export default function ShareButton({ text, title }) {
  const { toast } = useStores();

  async function share() {
    const outcome = await shareText(text()).catch(() => {
      throw new Error('common.failed');
    });
    if (outcome === 'copied') toast.show('common.copied');
  }

  return <TaskButton icon="share" task={share} title={title} />;
}
