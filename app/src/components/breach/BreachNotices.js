import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useForm } from '../../common/form/formContext.js';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import NotFiledNotice from './NotFiledNotice.js';

/** The one thing that the person at the form most needs to know, if there is any. */
export default observer(function BreachNotices({ draft }) {
  const navigation = useNavigation();
  const { server } = useStores();
  const { form, submit } = useForm();
  const { failure, link, unseenReceipt } = draft;

  const opening = (id) => ({
    onPress() {
      draft.markReceiptSeen();
      navigation.navigate('BreachRecord', { id });
    },
    title: t('breach.record.open'),
  });
  const notFiled = (props) => <NotFiledNotice premises={link} {...props} />;

  if (server.unreachable) {
    const title = t('breach.form.checkAgain');
    return notFiled({
      actions: [{ busy: server.checking, onPress: server.check, title }],
      icon: 'cloud-off',
      reason: 'breach.notFiled.offline',
      title: 'breach.notFiled.noConnection',
      tone: 'bad',
    });
  }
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
  if (failure?.refused)
    return notFiled({ title: failure.message, tone: 'bad' });
  if (draft.unconfirmed && !form.submitting) {
    return notFiled({ title: 'breach.notFiled.unconfirmed', tone: 'bad' });
  }
  if (link && !(link.takesReports ?? link.permitStatus === 'active')) {
    return notFiled({ reason: 'breach.notFiled.inactive' });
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
