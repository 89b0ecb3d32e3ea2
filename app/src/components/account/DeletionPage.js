import { observer } from 'mobx-react';
import { displayName } from '../../../../rules/licensedNames.js';
import Fact from '../../common/Fact.js';
import LoadFailure from '../../common/LoadFailure.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import ScrollingColumn from '../../common/ScrollingColumn.js';
import TaskButton from '../../common/TaskButton.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import DeletionTerms from './DeletionTerms.js';
import useFreshLinks from './useFreshLinks.js';

/** Deleting waits for the account's links, so that a last holder is always warned. */
export default observer(function DeletionPage({ onDelete }) {
  const { email } = useStores().session.account;
  const { linked, list } = useFreshLinks();
  if (list.error) {
    return (
      <LoadFailure
        error={list.error}
        onRetry={list.load}
        title={t('account.deletion.failed')}
      />
    );
  }

  const alone = linked.filter(({ lastHolder }) => lastHolder);
  const warning =
    alone.length > 0 &&
    t('account.deletion.lastHolder', {
      count: alone.length,
      name: displayName(alone[0].business.tradeName),
    });
  return (
    <ScrollingColumn>
      {warning && <Notice text={warning} tone="warning" />}
      <DeletionTerms />
      <Panel>
        <Fact label={t('settings.account')} value={email} />
        <TaskButton
          disabled={list.loading}
          look="danger"
          question={{
            text: t('account.deletion.final', { email }),
            title: t('account.deletion.question'),
            yes: t('account.deletion.yes'),
          }}
          task={onDelete}
          title={t('account.deletion.submit')}
        />
      </Panel>
    </ScrollingColumn>
  );
});
