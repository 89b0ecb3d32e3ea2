import { LETTER_CODE_DAYS } from '../../../../rules/permitLinks.js';
import Copy from '../../common/Copy.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import { FormContext } from '../../common/form/formContext.js';
import SubmitButton from '../../common/form/SubmitButton.js';
import TextEntry, { CODE_KEYBOARD } from '../../common/form/TextEntry.js';
import useFormContext from '../../common/form/useFormContext.js';
import { useStores } from '../../stores/context.js';
import { formatDay } from '../wording.js';

/** What a holder with a pending link waits for, and the field for it. */
export default function LetterStep({ link }) {
  const { session, toast } = useStores();
  const context = useFormContext(session.mine.links.letterFormOf(link), () =>
    toast.show(`Linked to ${link.business.tradeName}.`),
  );
  const letter = link.letterIssuedAt
    ? `A letter was issued on ${formatDay(link.letterIssuedAt)} to`
    : 'To confirm that you are the holder, a reviewer will send a letter to';

  return (
    <FormContext value={context}>
      <Copy>{`${letter} the permit’s mailing address in the state’s records. It holds a code that works for ${LETTER_CODE_DAYS} days.`}</Copy>
      <TextEntry
        {...CODE_KEYBOARD}
        label="Code from the letter"
        name="code"
        submits
      />
      <FailureNotice />
      <SubmitButton title="Confirm code" />
    </FormContext>
  );
}
