import { t } from '../../i18n.js';

/** What keeps the form's report from being filed, if anything, as a NotFiledNotice's props. */
export default function blockOf(draft, server) {
  const { failure, form, link } = draft;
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
  if (failure?.code === 'id_reused') return undefined;
  if (failure?.refused) return { title: failure.message, tone: 'bad' };
  if (draft.unconfirmed && !form.submitting) {
    return { title: 'breach.notFiled.unconfirmed', tone: 'bad' };
  }
  if (link && !(link.takesReports ?? link.permitStatus === 'active')) {
    return { reason: 'breach.notFiled.inactive' };
  }
  return undefined;
}
