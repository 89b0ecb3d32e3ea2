import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { Outcome, useStores } from '../../src/shared.js';
import Filter from '../common/Filter.js';
import Loaded from '../common/Loaded.js';
import Pager from '../common/Pager.js';
import Table from '../common/Table.js';
import AuditRow, { ACTIONS } from '../components/AuditRow.js';

const COLUMNS = ['When', 'Who', 'What', 'Subject', 'Details'];
const SORTS = { newest: 'Newest first', oldest: 'Oldest first' };

export default observer(function AuditScreen() {
  const { audit: list, route } = useStores();
  const [subjectId] = route.parts;

  useEffect(() => {
    list.filterOnly({ sort: 'newest', subjectId });
    list.load();
  }, [list, subjectId]);

  return (
    <div className="page">
      <div className="card">
        <div className="tools labeled">
          <Filter label="Who" list={list} name="actor" whole />
          <Filter label="What" list={list} name="action" options={ACTIONS} />
          <Filter label="Subject’s id" list={list} name="subjectId" whole />
          <Filter
            any={null}
            label="Order"
            list={list}
            name="sort"
            options={SORTS}
          />
          <Pager list={list} />
        </div>
        <Loaded from={list.result} what="the audit record">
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
                text="Changes, letters, exports and each look at a reporter are recorded here."
                title="No entries"
              />
            )
          }
        </Loaded>
      </div>
    </div>
  );
});
