import { observer } from 'mobx-react';
import { countCharacters, tidyText } from '../../../rules/fields.js';
import { DESCRIPTION_LENGTH } from '../../../rules/incidents.js';
import { useForm } from '../common/form/formContext.js';
import FormTextInput from '../common/form/FormTextInput.js';
import { t } from '../i18n.js';

const { max, min } = DESCRIPTION_LENGTH;

export default observer(function DescriptionInput({ placeholder }) {
  const { form } = useForm();
  const length = countCharacters(tidyText(form.values.description));
  const hint = length < min ? 'fields.charactersShort' : 'fields.characters';

  return (
    <FormTextInput
      hint={t(hint, { length, max, min })}
      label={t('common.description')}
      multiline
      name="description"
      placeholder={placeholder}
    />
  );
});
