import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useForm } from '../../common/form/formContext.js';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import NotFiledNotice from './NotFiledNotice.js';

/** The one thing that the person at the form most needs to know, if there is any. */
export default observer(function BreachNotices({ block, draft }) {
  const navigation = useNavigation();
  const { form, submit } = useForm();
  const { failure, unseenReceipt } = draft;

  const opening = (id) => ({
    onPress() {
      draft.markReceiptSeen();
      navigation.navigate('BreachRecord', { id });
    },
    title: t('breach.record.open'),
  });

  if (block) return <NotFiledNotice brief {...block} />;
  if (failure?.code === 'id_reused') {
    const { refCode } = failure.problem;
    const fileToo = () => {
      draft.takeNewId();
      submit();
    };
    return (
      <Notice
        actions={[
          refCode && opening(form.values.id),
          { onPress: fileToo, title: t('breach.form.fileThisToo') },
        ]}
        text={refCode && t('breach.form.alreadyFiled', { refCode })}
        title={t(failure.message)}
        tone="bad"
      />
    );
  }
  if (!unseenReceipt) return null;
  return (
    <Notice
      actions={[opening(unseenReceipt.id)]}
      text={t('breach.form.filedMeanwhile', { refCode: unseenReceipt.refCode })}
      tone="good"
    />
  );
});
