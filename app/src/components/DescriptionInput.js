import { observer } from 'mobx-react';
import { countCharacters, tidyText } from '../../../rules/fields.js';
import { DESCRIPTION_LENGTH } from '../../../rules/incidents.js';
import { useForm } from '../common/form/formContext.js';
import FormTextInput from '../common/form/FormTextInput.js';
import { counted } from './wording.js';

const { max, min } = DESCRIPTION_LENGTH;

export default observer(function DescriptionInput({ placeholder }) {
  const { form } = useForm();
  const count = countCharacters(tidyText(form.values.description));
  const soFar = `${count.toLocaleString('en-US')} of ${counted(max, 'character')}`;

  return (
    <FormTextInput
      hint={count < min ? `${soFar} (${min} or more)` : soFar}
      label="Description"
      multiline
      name="description"
      placeholder={placeholder}
    />
  );
});
