import { observer } from 'mobx-react';
import { useEffect, useMemo } from 'react';
import LoadFailure from '../common/LoadFailure.js';
import Page from '../common/Page.js';
import Spinner from '../common/Spinner.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import BusinessFacts from '../components/business/BusinessFacts.js';
import BusinessHeading from '../components/business/BusinessHeading.js';
import PermitList from '../components/business/PermitList.js';
import ViolationList from '../components/business/ViolationList.js';
import { useStores } from '../stores/context.js';

export default observer(function BusinessScreen({ route }) {
  const { directory } = useStores();
  // What the tapped row or pin knew is shown at once.
  const { businessId } = route.params;
  const known = directory.knownBusiness(businessId);
  const detail = useMemo(
    () => directory.detailOf(businessId),
    [directory, businessId],
  );
  useEffect(() => {
    detail.load();
  }, [detail]);
  const business = detail.value ?? known;

  return (
    <Page title="Business">
      <ScrollingColumn>
        {business && <BusinessHeading business={business} />}
        {business?.permits && (
          <>
            <BusinessFacts business={business} />
            <PermitList permits={business?.permits} />
          </>
        )}
        {detail.value?.violations && <ViolationList {...detail.value} />}
        {detail.loading && <Spinner />}
        {detail.error && (
          <LoadFailure
            error={detail.error}
            onRetry={detail.load}
            title={`Could not load ${business?.permits ? 'public violations' : 'the details'}`}
          />
        )}
      </ScrollingColumn>
    </Page>
  );
});
