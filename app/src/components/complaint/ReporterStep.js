import { observer } from 'mobx-react';
import { useForm } from '../../common/form/formContext.js';
import FormSwitch from '../../common/form/FormSwitch.js';
import FormTextInput, {
  EMAIL_KEYBOARD,
} from '../../common/form/FormTextInput.js';

const ANONYMOUS =
  'Your name and account are not sent, but what you write or photograph can still show who you are.';
const NAMED =
  'Give your name, and an e-mail address or a phone number. Only reviewers see them.';

export default observer(function ReporterStep() {
  const { anonymous } = useForm().form.values;
  return (
    <>
      <FormSwitch
        hint={anonymous ? ANONYMOUS : NAMED}
        label="Report anonymously"
        name="anonymous"
      />
      {!anonymous && (
        <>
          <FormTextInput
            autoCapitalize="words"
            autoComplete="name"
            label="Your name"
            name="reporterName"
            next="reporterEmail"
          />
          <FormTextInput
            {...EMAIL_KEYBOARD}
            label="E-mail"
            name="reporterEmail"
            next="reporterPhone"
          />
          <FormTextInput
            autoComplete="tel"
            inputMode="tel"
            label="Phone"
            name="reporterPhone"
          />
        </>
      )}
    </>
  );
});
