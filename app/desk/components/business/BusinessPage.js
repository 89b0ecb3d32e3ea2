import { fullAddress } from '../../../../rules/businesses.js';
import { permitClassName } from '../../../../rules/permitClasses.js';
import {
  formatDay,
  joined,
  Loadable,
  permitTag,
  t,
  Tag,
  useStores,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Facts from '../../common/Facts.js';
import Loaded from '../../common/Loaded.js';
import Section from '../../common/Section.js';
import useLoaded from '../../common/useLoaded.js';
import { hrefOf } from '../../stores/RouteStore.js';
import DomainButton from '../claims/DomainButton.js';
import { known } from '../report/reportFacts.js';
import Nights from './Nights.js';
import PublicCases from './PublicCases.js';

const factsOf = (business) =>
  known([
    ['Type', t(`terms.businessTypes.${business.type}`)],
    ['Address', fullAddress(business)],
    ['County', business.county],
    ['Owner', business.ownerName],
    ...business.permits.map((permit) => [
      `Permit ${permit.number}`,
      <div className="line wraps" key={permit.number}>
        {joined([
          t(permitClassName(permit.class)),
          permit.expiresAt && `expiry date ${formatDay(permit.expiresAt)}`,
        ])}
        <Tag {...permitTag(permit.status)} />
      </div>,
    ]),
  ]);

export default function BusinessPage({ id }) {
  const { api, claims, route } = useStores();
  const found = useLoaded(() => new Loadable(() => api.business(id)));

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
              <div className="line wraps">
                <Button icon="group" onClick={() => showPeople(business)}>
                  Linked people
                </Button>
                <DomainButton holder={business} />
              </div>
            </Section>
            <PublicCases business={business} onChanged={found.load} />
          </div>
          <div className="card">
            <Nights business={business} />
          </div>
        </div>
      )}
    </Loaded>
  );
}
