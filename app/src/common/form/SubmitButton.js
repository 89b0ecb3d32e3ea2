import { observer } from 'mobx-react';
import ActionButton from '../ActionButton.js';
import { useForm } from './formContext.js';

export default observer(function SubmitButton(props) {
  const { form, submit } = useForm();
  return <ActionButton busy={form.submitting} onPress={submit} {...props} />;
});
