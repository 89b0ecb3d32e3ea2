import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { BREACH_STATUSES } from '../../../../rules/breachReports.js';
import { COMPLAINT_STATUSES } from '../../../../rules/complaints.js';
import StaticRow from '../../common/StaticRow.js';
import Outcome from '../../common/Outcome.js';
import Page from '../../common/Page.js';
import PagedRows from '../../common/PagedRows.js';
import Pill from '../../common/Pill.js';
import PillStrip from '../../common/PillStrip.js';
import ReviewList from '../../stores/account/ReviewList.js';
import { useStores } from '../../stores/context.js';
import ReportSummary from './ReportSummary.js';
import { formatMoment } from '../../formats.js';
import { t } from '../../i18n.js';
import { reportTag } from '../statusTags.js';

const KINDS = {
  complaints: { statuses: COMPLAINT_STATUSES, title: 'Violation reports' },
  'breach-reports': { statuses: BREACH_STATUSES, title: 'Breach of peace' },
};

const renderItem = ({ item }) => (
  <StaticRow>
    <ReportSummary
      {...item}
      place={item.placeName ?? item.tradeName}
      what={
        item.category
          ? t(`terms.categories.${item.category}`)
          : `Permit ${item.permitNumber}`
      }
      when={`Happened ${formatMoment(item.occurredAt, item.timeZone)}`}
    />
  </StaticRow>
);

export default observer(function ReviewPage() {
  const { session } = useStores();
  const [list] = useState(() => new ReviewList(session.api));
  useEffect(() => {
    list.pages.load();
  }, [list]);

  return (
    <Page
      action={{ icon: 'refresh', label: 'Refresh', onPress: list.pages.load }}
      title="Report status"
    >
      <PillStrip>
        {Object.entries(KINDS).map(([kind, { title }]) => (
          <Pill
            key={kind}
            on={list.kind === kind}
            onPress={() => list.chooseKind(kind)}
            title={title}
          />
        ))}
      </PillStrip>
      <PillStrip>
        {[undefined, ...KINDS[list.kind].statuses].map((status) => (
          <Pill
            key={status ?? 'all'}
            on={list.status === status}
            onPress={() => list.chooseStatus(status)}
            title={status ? reportTag(status).text : 'All'}
          />
        ))}
      </PillStrip>
      <PagedRows
        empty={
          <Outcome
            icon="inbox"
            text="Reports are listed here, oldest first."
            title="No such reports"
          />
        }
        failureTitle="Could not load the reports"
        pages={list.pages}
        renderItem={renderItem}
      />
    </Page>
  );
});
