import { useStores } from '../../stores/context.js';

const STALE = ['link_state_conflict', 'not_found'];

/**
 * Gives `run(change, done)`, which makes a change to links and shows the message
 * `done`. A change from a stale list is told of the same way, since its button may
 * be gone once the list is read again.
 */
export default function useLinkChange() {
  const { session, toast } = useStores();
  return async (change, done) => {
    try {
      await change(session.accountStores.links.changes);
      if (done) toast.show(done);
    } catch (error) {
      if (!STALE.includes(error.code)) throw error;
      toast.show('links.changedMeanwhile');
    }
  };
}
