import { LETTER_CODE_DAYS } from '../../../../rules/permitLinks.js';
import BodyText from '../../common/BodyText.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import { FormContext } from '../../common/form/formContext.js';
import SubmitButton from '../../common/form/SubmitButton.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import useFormContext from '../../common/form/useFormContext.js';
import { useStores } from '../../stores/context.js';
import { formatDay } from '../../formats.js';

/** What a holder with a pending link waits for, and the field for it. */
export default function LetterStep({ link }) {
  const { session, toast } = useStores();
  const context = useFormContext(
    session.accountStores.links.letterFormOf(link),
    () => toast.show(`Linked to ${link.business.tradeName}.`),
  );
  const letter = link.letterIssuedAt
    ? `A letter was issued on ${formatDay(link.letterIssuedAt)} to`
    : 'To confirm that you are the holder, a reviewer will send a letter to';

  return (
    <FormContext value={context}>
      <BodyText>{`${letter} the permit’s mailing address in the state’s records. It holds a code that works for ${LETTER_CODE_DAYS} days.`}</BodyText>
      <FormTextInput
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
