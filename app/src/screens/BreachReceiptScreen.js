import Outcome from '../common/Outcome.js';
import Receipt from '../components/Receipt.js';
import ReferenceCode from '../components/ReferenceCode.js';

export default function BreachReceiptScreen({ route }) {
  const { filerEmail, refCode, trial } = route.params;
  return (
    <Receipt title="Breach of Peace" trial={trial}>
      <Outcome
        icon="check"
        text="Keep that e-mail as your proof. If it does not arrive within 5 minutes, resend it from My Reports."
        title={`Submitted, confirmation e-mailed to ${filerEmail}`}
        tone="good"
      >
        <ReferenceCode code={refCode} />
      </Outcome>
    </Receipt>
  );
}
