import { observer } from 'mobx-react';
import Notice from '../Notice.js';
import { useForm } from './formContext.js';
import { t } from '../../i18n.js';

/** Why the last submit failed, with a retry if the server never refused it. */
export default observer(function FailureNotice() {
  const { form, submit } = useForm();
  const { failure } = form;
  if (!failure) return null;
  return (
    <Notice
      actions={[!failure.refused && { onPress: submit, title: 'Try again' }]}
      text={t(failure.message)}
      tone="bad"
    />
  );
});
