import FormTextInput from '../../common/form/FormTextInput.js';
import { t } from '../../i18n.js';

/** The name that goes on the account's reports. */
export default function NameInput(props) {
  return (
    <FormTextInput
      autoCapitalize="words"
      autoComplete="name"
      label={t('common.yourName')}
      name="displayName"
      {...props}
    />
  );
}
