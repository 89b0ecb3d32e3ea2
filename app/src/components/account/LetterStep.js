import { observer } from 'mobx-react';
import { displayName } from '../../../../rules/licensedNames.js';
import { message } from '../../../../rules/messages/message.js';
import { LETTER_CODE_DAYS } from '../../../../rules/permitLinks.js';
import BodyText from '../../common/BodyText.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import { FormContext } from '../../common/form/formContext.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import SubmitButton from '../../common/form/SubmitButton.js';
import useFormContext from '../../common/form/useFormContext.js';
import TaskButton from '../../common/TaskButton.js';
import { formatDay } from '../../formats.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

/** What a holder with a pending claim waits for, and the field for its code. */
export default observer(function LetterStep({ link }) {
  const { session, toast } = useStores();
  const { links } = session.accountStores;
  const { business, letter = 'due', letterIssuedAt } = link;
  const context = useFormContext(links.letterFormOf(link), () =>
    toast.show(
      message('links.linkedTo', { name: displayName(business.tradeName) }),
    ),
  );
  const isAskedAgain = letter === 'due' && letterIssuedAt;

  return (
    <FormContext value={context}>
      <BodyText>
        {t(isAskedAgain ? 'links.letter.asked' : `links.letter.${letter}`, {
          date: letterIssuedAt && formatDay(letterIssuedAt),
          days: LETTER_CODE_DAYS,
        })}
      </BodyText>
      <BodyText kind="caption">{t('links.letter.orHolder')}</BodyText>
      {['due', 'issued'].includes(letter) && (
        <>
          <FormTextInput
            {...CODE_KEYBOARD}
            label={t('links.letter.code')}
            name="code"
            submits
          />
          <FailureNotice />
          <SubmitButton title={t('links.letter.confirm')} />
        </>
      )}
      {['issued', 'expired'].includes(letter) && (
        <TaskButton
          icon="mail-outline"
          task={() => links.changes.askForLetter(link)}
          title={t('links.letter.ask')}
        />
      )}
    </FormContext>
  );
});
