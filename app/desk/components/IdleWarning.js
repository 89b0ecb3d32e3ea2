import { useStores } from '../../src/shared.js';
import Button from '../common/Button.js';
import Dialog from '../common/Dialog.js';
import { IDLE_MINUTES } from '../stores/SessionStore.js';

export default function IdleWarning() {
  const { session } = useStores();
  return (
    <Dialog onClose={session.touch} title="Still there?">
      <p>
        The desk signs out after {IDLE_MINUTES} idle minutes, which is less than
        two minutes from now. Any key keeps you signed in.
      </p>
      <footer>
        <Button look="solid" onClick={session.touch}>
          Stay signed in
        </Button>
      </footer>
    </Dialog>
  );
}
