import { observer } from 'mobx-react';
import { useLayoutEffect } from 'react';
import Page from '../common/Page.js';
import BreachForm from '../components/breach/BreachForm.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

/** The form for someone who cannot file yet, to e-mail now or to file later. */
export default observer(function BreachDraftScreen() {
  const { session } = useStores();
  const { breachDraft: draft } = session;
  useLayoutEffect(() => {
    draft.begin();
    const likely = session.accountStores?.links.likelyPremises;
    if (likely && !draft.premises) draft.choose(likely);
  }, [draft, session]);

  return (
    <Page title={t('common.titles.breach')}>
      <BreachForm />
    </Page>
  );
});
