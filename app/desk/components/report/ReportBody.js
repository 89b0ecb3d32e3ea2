import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
import { moveFocus } from '../../../src/shared.js';
import Facts from '../../common/Facts.js';
import Section from '../../common/Section.js';
import { FIELDS } from '../../common/useShortcuts.js';
import History from './History.js';
import OthersHere from './OthersHere.js';
import Photos from './Photos.js';
import Place from './Place.js';
import Reporter from './Reporter.js';
import { incidentFacts } from './reportFacts.js';
import ReportTags from './ReportTags.js';
import Writing from './Writing.js';

export default observer(function ReportBody({ report }) {
  const { history, record } = report.file.value;
  const additions = history.filter(({ actor }) => actor === 'reporter');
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
        <ReportTags report={report} />
        <p className="user-text description">{record.description}</p>
        <Photos ids={record.photoIds} report={report} />
        {additions.map((event) => (
          <Writing event={event} key={event.id}>
            <Photos ids={event.data.photoIds} report={report} />
          </Writing>
        ))}
      </div>
      <Place report={report} />
      <Section title="Incident">
        <Facts facts={incidentFacts(record)} />
      </Section>
      <Reporter report={report} />
      {record.businessId && <OthersHere report={report} />}
      <History history={history} record={record} />
    </div>
  );
});
