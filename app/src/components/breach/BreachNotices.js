import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useForm } from '../../common/form/formContext.js';
import Notice from '../../common/Notice.js';
import { formatMoment } from '../../formats.js';
import { t } from '../../i18n.js';
import NotFiledNotice from './NotFiledNotice.js';

/** What keeps the form's report from being filed, if anything, as a NotFiledNotice's props. */
export function whyNotFiled(draft, server, navigation) {
  const { failure, form, link, premises } = draft;
  if (server.unreachable) {
    const title = t('breach.form.checkAgain');
    return {
      actions: [{ busy: server.checking, onPress: server.check, title }],
      icon: 'cloud-off',
      reason: 'breach.notFiled.offline',
      title: 'breach.notFiled.noConnection',
      tone: 'bad',
    };
  }
  if (draft.state.filedAs || failure?.code === 'id_reused') return undefined;
  if (failure?.refused) return { title: failure.message, tone: 'bad' };
  if (draft.unconfirmed && !form.submitting) {
    return { title: 'breach.notFiled.unconfirmed', tone: 'bad' };
  }
  if (premises && !link) {
    const onPress = () => navigation.navigate('Permits');
    return {
      actions: [{ onPress, title: t('common.titles.permits') }],
      reason: 'breach.notFiled.notLinked',
    };
  }
  if (link && !(link.takesReports ?? link.permitStatus === 'active')) {
    return { reason: 'breach.notFiled.inactive' };
  }
  return undefined;
}

/** The one thing that the person at the form most needs to know, if there is any. */
const Status = observer(function Status({ draft, notFiled }) {
  const navigation = useNavigation();
  const { form, submit } = useForm();
  const { failure, unseenReceipt } = draft;
  const { filedAs: refCode } = draft.state;
  const isChanged = failure?.code === 'id_reused';

  const opening = (id) => ({
    onPress() {
      draft.markReceiptSeen();
      navigation.navigate('BreachRecord', { id });
    },
    title: t('breach.record.open'),
  });

  function fileThisToo() {
    draft.takeNewId();
    submit();
  }

  if (notFiled) return <NotFiledNotice brief {...notFiled} />;
  if (refCode || isChanged) {
    return (
      <Notice
        actions={[
          refCode && opening(form.values.id),
          isChanged
            ? { onPress: fileThisToo, title: t('breach.form.fileThisToo') }
            : { onPress: draft.discard, title: t('breach.form.startAnother') },
        ]}
        text={refCode && t('breach.form.alreadyFiled', { refCode })}
        title={t(isChanged ? failure.message : 'breach.form.isFiled')}
        tone={isChanged ? 'bad' : 'good'}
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

export default observer(function BreachNotices({ draft, notFiled }) {
  const { filedAs, isTimeSet, startedAt } = draft.state;
  return (
    <>
      <Status draft={draft} notFiled={notFiled} />
      {draft.isResumed && !filedAs && (
        <Notice
          icon="history"
          text={t(
            isTimeSet ? 'breach.draft.checkTime' : 'breach.draft.timeNotSet',
          )}
          title={t(
            startedAt ? 'breach.draft.resumedFrom' : 'breach.draft.resumed',
            {
              time: startedAt && formatMoment(startedAt),
            },
          )}
        />
      )}
    </>
  );
});
