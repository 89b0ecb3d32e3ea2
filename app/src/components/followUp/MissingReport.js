import Outcome from '../../common/Outcome.js';
import Page from '../../common/Page.js';
import { t } from '../../i18n.js';

/** In place of a page whose report has been removed or forgotten. */
export default function MissingReport() {
  return (
    <Page title={t('myReports.yourReport')}>
      <Outcome icon="assignment" title={t('myReports.notHere')} />
    </Page>
  );
}
