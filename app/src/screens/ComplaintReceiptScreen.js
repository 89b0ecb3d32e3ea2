import { observer } from 'mobx-react';
import ComplaintOutcome from '../components/complaint/ComplaintOutcome.js';
import useComplaintOpener from '../components/complaint/useComplaintOpener.js';
import Receipt from '../components/Receipt.js';
import { useStores } from '../stores/context.js';

export default observer(function ComplaintReceiptScreen({ route }) {
  const complaint = useComplaintOpener();
  const entry = useStores().complaints.book.byId.get(route.params.id);
  return (
    <Receipt afterComplaint title="Your Report" trial={entry?.trial}>
      {entry && (
        <ComplaintOutcome
          entry={entry}
          onRepair={() => complaint.repair(entry.id)}
        />
      )}
    </Receipt>
  );
});
