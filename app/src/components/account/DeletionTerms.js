import BodyText from '../../common/BodyText.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';

/** What deleting an account erases, and what stays and why. */
export default function DeletionTerms() {
  return (
    <>
      <Panel title={t('account.deletion.erasedTitle')}>
        <BodyText>{t('account.deletion.erased')}</BodyText>
      </Panel>
      <Panel title={t('account.deletion.keptTitle')}>
        <BodyText>{t('account.deletion.keptReports')}</BodyText>
        <BodyText>{t('account.deletion.keptRecord')}</BodyText>
        <BodyText>{t('account.deletion.keptDrafts')}</BodyText>
        <BodyText>{t('account.deletion.keptComplaints')}</BodyText>
      </Panel>
    </>
  );
}
