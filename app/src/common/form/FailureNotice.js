import { observer } from 'mobx-react';
import { View } from 'react-native';
import { t } from '../../i18n.js';
import Notice from '../Notice.js';
import { enrolled, useForm } from './formContext.js';
import { WHOLE_FORM } from './useFormContext.js';

/** Why the last submit failed, with a retry if the server never refused it. */
export default observer(function FailureNotice() {
  const { errors, form, submit } = useForm();
  const { failure } = form;
  if (!failure) return null;
  return (
    <View collapsable={false} ref={enrolled(errors, WHOLE_FORM)}>
      <Notice
        actions={[
          !failure.refused && { onPress: submit, title: t('common.tryAgain') },
        ]}
        text={t(failure.message)}
        tone="bad"
      />
    </View>
  );
});
