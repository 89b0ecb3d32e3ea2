import { observer } from 'mobx-react';
import { fullAddress } from '../../../../rules/businesses.js';
import { permitClassName } from '../../../../rules/permitClasses.js';
import {
  formatDay,
  joined,
  permitTag,
  t,
  Tag,
  useStores,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Loaded, { useLoadable } from '../../common/Loaded.js';
import Section, { Facts } from '../../common/Section.js';
import { hrefOf } from '../../stores/RouteStore.js';
import DomainButton from '../claims/DomainButton.js';
import { withValues } from '../report/reportFacts.js';
import BusinessReports from './BusinessReports.js';
import PublicCases from './PublicCases.js';

const factsOf = (business) =>
  withValues([
    ['Type', t(`terms.businessTypes.${business.type}`)],
    ['Address', fullAddress(business)],
    ['County', business.county],
    ['Owner', business.ownerName],
    ...business.permits.map((permit) => [
      `Permit ${permit.number}`,
      <div className="line wraps" key={permit.number}>
        <span>
          {joined([
            t(permitClassName(permit.class)),
            permit.expiresAt && `expiry date ${formatDay(permit.expiresAt)}`,
          ])}
        </span>
        <Tag {...permitTag(permit.status)} />
      </div>,
    ]),
  ]);

export default observer(function BusinessPage({ id }) {
  const { api, claims, isSupervisor, route } = useStores();
  const found = useLoadable(() => api.business(id));

  function showPeople({ ownerName, permitHolderId }) {
    claims.list.filterOnly({ ownerName, permitHolderId });
    route.go(hrefOf('claims'));
  }

  return (
    <Loaded from={found} what="the business">
      {(business) => (
        <div className="columns">
          <div className="card">
            <Section level={2} title={business.tradeName}>
              <Facts facts={factsOf(business)} />
              {isSupervisor && (
                <div className="line wraps">
                  <Button icon="group" onClick={() => showPeople(business)}>
                    Linked people
                  </Button>
                  <DomainButton holder={business} />
                </div>
              )}
            </Section>
            <PublicCases business={business} />
          </div>
          <div className="card">
            <BusinessReports business={business} />
          </div>
        </div>
      )}
    </Loaded>
  );
});
