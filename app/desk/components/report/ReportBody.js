import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
import {
  ErrorText,
  moveFocus,
  openDirections,
  Tag,
  useStores,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';
import { FIELDS } from '../../common/input.js';
import Section, { Facts } from '../../common/Section.js';
import { hrefOf, reportHref } from '../../stores/RouteStore.js';
import { FindingTags } from '../business/ReportLine.js';
import ChangeButton from '../changes/ChangeButton.js';
import { isAddition } from './eventText.js';
import History, { HistoryEvent } from './History.js';
import Photos from './Photos.js';
import RelatedReports from './RelatedReports.js';
import { incidentFacts, placeFacts, reporterFacts } from './reportFacts.js';

const TONES = { high: 'warning', urgent: 'urgent' };

/** What to know before reading. */
const Tags = observer(function Tags({ report: { record, related } }) {
  const { duplicateOf, duplicateOfCode, id, kind, priority } = record;
  // Its row follows the business's other reports, which do not change its version.
  const row =
    record.businessId && related.value?.items.find((other) => other.id === id);
  return (
    <div className="line wraps">
      {TONES[priority] && (
        <Tag text={record.priorityReason} tone={TONES[priority]} />
      )}
      {record.unread && <Tag icon="forum" text="Added to" tone="info" />}
      <FindingTags report={row ?? record} />
      {record.trial && <Tag icon="science" text="Trial" tone="plain" />}
      {duplicateOf && (
        <a href={reportHref({ id: duplicateOf, kind })}>
          {`Duplicate of ${duplicateOfCode}`}
        </a>
      )}
    </div>
  );
});

const Place = observer(function Place({ report }) {
  const { toast } = useStores();
  const { business, record } = report;
  const { businessId, kind, placeAddress } = record;

  // With no business, the maps app looks the address up as it was typed.
  const showDirections = () =>
    openDirections(business ?? { tradeName: placeAddress }).catch(() =>
      toast.show('No maps app opened. Copy the address into one.'),
    );

  return (
    <Section
      actions={
        <>
          <Button icon="directions" look="on-phones" onClick={showDirections}>
            Directions
          </Button>
          {businessId && (
            <a href={hrefOf('businesses', businessId)}>Business page</a>
          )}
          {kind === 'complaint' && (
            <ChangeButton
              look={businessId ? 'link' : ''}
              name="businessId"
              target={report}
            >
              {businessId ? 'Change business' : 'Attach to a business'}
            </ChangeButton>
          )}
        </>
      }
      title={businessId ? 'Place' : 'Place, as typed'}
    >
      <Facts facts={placeFacts(report)} />
    </Section>
  );
});

const Reporter = observer(function Reporter({ report: { record, reporter } }) {
  if (record.anonymous) {
    return (
      <Section title="Reporter">
        <p className="muted">Anonymous. Nothing is kept about them.</p>
      </Section>
    );
  }
  const isShown = Boolean(reporter.value);
  const toggle = () => (isShown ? reporter.replace() : reporter.load());
  return (
    <Section title="Reporter">
      {isShown && <Facts facts={reporterFacts(reporter.value.record)} />}
      <div className="line">
        <Button
          aria-busy={reporter.loading}
          aria-describedby="reporter-note"
          icon={isShown ? 'visibility-off' : 'visibility'}
          onClick={() => reporter.loading || toggle()}
        >
          {isShown ? 'Hide reporter' : 'Show reporter'}
        </Button>
        <span className="muted" id="reporter-note">
          {isShown
            ? 'A case file printed now includes these.'
            : 'This also unmasks them in the text, and is recorded.'}
        </span>
      </div>
      <ErrorText message={reporter.error?.message} />
    </Section>
  );
});

export default observer(function ReportBody({ report }) {
  const { history, photos, record } = report;
  const body = useRef(null);

  // So that the arrow keys scroll it, unless the reviewer is at work on the list.
  useEffect(() => {
    const isBusy = document.activeElement.closest(`${FIELDS}, button, dialog`);
    if (!isBusy) moveFocus(body.current);
  }, []);

  return (
    <div
      aria-label={`Report ${record.refCode}`}
      className="scrolls"
      ref={body}
      role="group"
      tabIndex={0}
    >
      <div className="section">
        <Tags report={report} />
        <p className="user-text description">{record.description}</p>
        <Photos from={photos} ids={record.photoIds} />
        {history.filter(isAddition).map((event) => (
          <HistoryEvent event={event} key={event.id}>
            <Photos from={photos} ids={event.data.photoIds} />
          </HistoryEvent>
        ))}
      </div>
      <Place report={report} />
      <Section title="Incident">
        <Facts facts={incidentFacts(record)} />
      </Section>
      <Reporter report={report} />
      {record.businessId && <RelatedReports report={report} />}
      <History report={report} />
    </div>
  );
});
