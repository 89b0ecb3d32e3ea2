import { observer } from 'mobx-react';
import { useForm, useStores } from '../../../src/shared.js';
import { FormCheckbox } from '../../common/fields.js';
import { FormButton } from '../../common/FormDialog.js';
import Loaded, { useLoadable } from '../../common/Loaded.js';
import { Facts } from '../../common/Section.js';
import { counted } from '../../labels.js';
import { TABS } from '../../stores/QueueStore.js';
import { filterFacts } from './QueueFilters.js';

/** What will be in the file, counted now. */
const Contents = observer(function Contents() {
  const { api, isSupervisor, queue } = useStores();
  const { values } = useForm().form;
  const totals = useLoadable(() =>
    Promise.all([queue.query, queue.filters].map((one) => api.reports(one))),
  );
  const isOneTab = queue.tab !== 'all';
  const tab = `Only the ${TABS[queue.tab].title} tab, without closed reports`;
  return (
    <Loaded from={totals} rows={1} what="the count">
      {([inTab, inAll]) => (
        <>
          <Facts
            facts={[
              [
                'In the file',
                counted((values.allTabs ? inAll : inTab).total, 'report'),
              ],
              ['From', isOneTab && !values.allTabs ? tab : 'Open and closed'],
              ...filterFacts(queue.list.filters),
            ]}
          />
          {inAll.total > inTab.total && (
            <FormCheckbox
              label={`Add the ${counted(inAll.total - inTab.total, 'report')} that this tab leaves out`}
              name="allTabs"
            />
          )}
          {isSupervisor && (
            <FormCheckbox
              label="Add the reporters’ names and contact details"
              name="reporter"
            />
          )}
        </>
      )}
    </Loaded>
  );
});

export default function ExportButton() {
  const { api, queue } = useStores();
  return (
    <FormButton
      form={{
        children: <Contents />,
        initial: { allTabs: false, reporter: false },
        send: ({ allTabs, reporter }) =>
          api.saveReports({
            ...(allTabs ? queue.filters : queue.query),
            reporter,
          }),
        submitTitle: 'Export',
        text: 'Each export is recorded with your name. Even without reporters, a report’s text can still identify its writer.',
        title: 'Export as CSV',
      }}
      icon="file-download"
    >
      Export
    </FormButton>
  );
}
