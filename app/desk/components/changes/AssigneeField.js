import { FormTextInput, useStores } from '../../../src/shared.js';
import Choices from '../../common/Choices.js';

export default function AssigneeField({ name }) {
  const { email } = useStores().session;
  return (
    <>
      <FormTextInput
        hint="A reviewer’s e-mail address puts it under Mine. Leave it empty for nobody."
        label="Person or office"
        name={name}
        submits
      />
      <Choices
        name={name}
        numbered={false}
        options={[{ detail: email, title: 'Assign to me', value: email }]}
      />
    </>
  );
}
