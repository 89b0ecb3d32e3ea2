import { observer } from 'mobx-react';
import { formatNumber, Outcome, useStores } from '../../src/shared.js';
import Filter from '../common/Filter.js';
import { FormButton } from '../common/FormDialog.js';
import Loaded from '../common/Loaded.js';
import Pager from '../common/Pager.js';
import Table from '../common/Table.js';
import AuditRow from '../components/AuditRow.js';
import { AUDIT_ACTIONS } from '../labels.js';
import { withoutBlanks } from '../stores/ListStore.js';

const COLUMNS = ['When', 'Who', 'What', 'Subject', 'Details'];
const SORTS = { newest: 'Newest first', oldest: 'Oldest first' };

export default observer(function AuditScreen() {
  const { api, audit: list } = useStores();
  return (
    <div className="page">
      <div className="card">
        <div className="tools labeled">
          <Filter
            label="Who"
            list={list}
            name="actor"
            placeholder="Whole e-mail address"
            whole
          />
          <Filter
            label="What"
            list={list}
            name="action"
            options={AUDIT_ACTIONS}
          />
          <Filter label="Reference code" list={list} name="refCode" whole />
          <Filter label="From" list={list} name="from" type="date" />
          <Filter label="Until" list={list} name="to" type="date" />
          <Filter
            any={null}
            label="Order"
            list={list}
            name="sort"
            options={SORTS}
          />
          <FormButton
            disabled={!list.isCurrent || list.total === 0}
            form={{
              send: () => api.saveAudit(withoutBlanks(list.filters)),
              submitTitle: 'Export',
              text: `The file has all that match these filters: ${formatNumber(list.total)} so far. The export is recorded too.`,
              title: 'Export the audit record as CSV',
            }}
            icon="file-download"
          >
            Export
          </FormButton>
          <Pager list={list} />
        </div>
        <Loaded from={list} what="the audit record">
          {({ items }) =>
            items.length > 0 ? (
              <Table className="audit" columns={COLUMNS} label="Audit record">
                {items.map((entry, index) => (
                  <AuditRow entry={entry} key={index} />
                ))}
              </Table>
            ) : (
              <Outcome
                icon="history"
                text="Try other days, or fewer filters."
                title="No entries match"
              />
            )
          }
        </Loaded>
      </div>
    </div>
  );
});
