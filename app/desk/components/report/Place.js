import { observer } from 'mobx-react';
import Facts from '../../common/Facts.js';
import Section from '../../common/Section.js';
import { hrefOf } from '../../stores/RouteStore.js';
import ChangeButton from '../changes/ChangeButton.js';
import { placeFacts } from './reportFacts.js';

export default observer(function Place({ report }) {
  const { record } = report;
  const { businessId } = record;
  return (
    <Section
      actions={
        <>
          {businessId && (
            <a href={hrefOf('businesses', businessId)}>Business page</a>
          )}
          {record.kind === 'complaint' && (
            <ChangeButton
              look={businessId ? 'link' : ''}
              name="businessId"
              reports={[record]}
              send={(fields) => report.change(record, fields)}
              subject={record.refCode}
            >
              {businessId ? 'Change business' : 'Attach to a business'}
            </ChangeButton>
          )}
        </>
      }
      title={businessId ? 'Place' : 'Place, as typed'}
    >
      <Facts facts={placeFacts(report.place)} />
    </Section>
  );
});
