import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { BREACH_STATUSES } from '../../../../rules/breachReports.js';
import { COMPLAINT_STATUSES } from '../../../../rules/complaints.js';
import BodyText from '../../common/BodyText.js';
import Outcome from '../../common/Outcome.js';
import Page from '../../common/Page.js';
import PagedRows from '../../common/PagedRows.js';
import Pill from '../../common/Pill.js';
import PillStrip from '../../common/PillStrip.js';
import StaticRow from '../../common/StaticRow.js';
import Tag from '../../common/Tag.js';
import WrappingRow from '../../common/WrappingRow.js';
import { formatMoment } from '../../formats.js';
import { t } from '../../i18n.js';
import ReviewList from '../../stores/account/ReviewList.js';
import { useStores } from '../../stores/context.js';
import { reportTag } from '../statusTags.js';

function renderItem({ item }) {
  const { category, kind, permitNumber, refCode, status, trial } = item;
  const what =
    kind === 'breach'
      ? t('links.permit', { number: permitNumber })
      : t(`terms.categories.${category}`);
  const when = t('account.review.happened', {
    time: formatMoment(item.occurredAt, item.timeZone),
  });
  return (
    <StaticRow>
      <WrappingRow spread>
        <BodyText kind="subtitle" selectable>
          {refCode}
        </BodyText>
        <Tag {...reportTag(status)} />
      </WrappingRow>
      <BodyText kind="label">{item.placeName ?? item.tradeName}</BodyText>
      <BodyText kind="caption">{`${what}\n${when}`}</BodyText>
      {trial && <Tag text={t('myReports.trial')} tone="warning" />}
    </StaticRow>
  );
}

const KINDS = {
  complaints: {
    statuses: COMPLAINT_STATUSES,
    title: 'account.review.complaints',
  },
  'breach-reports': {
    statuses: BREACH_STATUSES,
    title: 'common.titles.breach',
  },
};

export default observer(function ReviewPage() {
  const { session } = useStores();
  const [list] = useState(() => new ReviewList(session.api));
  useEffect(() => {
    list.pages.load();
  }, [list]);

  return (
    <Page
      action={{
        icon: 'refresh',
        label: t('common.refresh'),
        onPress: list.pages.load,
      }}
      title={t('common.titles.review')}
    >
      <PillStrip>
        {Object.entries(KINDS).map(([kind, { title }]) => (
          <Pill
            key={kind}
            on={list.kind === kind}
            onPress={() => list.chooseKind(kind)}
            title={t(title)}
          />
        ))}
      </PillStrip>
      <PillStrip>
        {[undefined, ...KINDS[list.kind].statuses].map((status) => (
          <Pill
            key={status ?? 'all'}
            on={list.status === status}
            onPress={() => list.chooseStatus(status)}
            title={status ? reportTag(status).text : t('common.all')}
          />
        ))}
      </PillStrip>
      <PagedRows
        empty={
          <Outcome
            icon="inbox"
            text={t('account.review.emptyText')}
            title={t('account.review.empty')}
          />
        }
        failureTitle={t('account.review.failed')}
        pages={list.pages}
        renderItem={renderItem}
      />
    </Page>
  );
});
