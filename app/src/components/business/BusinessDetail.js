import { observer } from 'mobx-react';
import { displayNames } from '../../../../rules/licensedNames.js';
import Placeholder from '../../common/Placeholder.js';
import { formatMoment } from '../../formats.js';
import { t } from '../../i18n.js';
import BusinessFacts from './BusinessFacts.js';
import BusinessHeading from './BusinessHeading.js';
import OfflineNotice from './OfflineNotice.js';
import PermitList from './PermitList.js';
import ViolationList from './ViolationList.js';

/** All that is known of a business so far. The rest follows below it as `detail` loads. */
export default observer(function BusinessDetail({
  business,
  detail,
  onReport,
}) {
  const { permits, savedAt } = business;
  return (
    <>
      {Boolean(savedAt || detail.error) && (
        <OfflineNotice
          onRetry={detail.load}
          text={
            savedAt
              ? t('business.saved', { when: formatMoment(savedAt) })
              : t('business.partlySaved')
          }
        />
      )}
      <BusinessHeading business={business} onReport={onReport} />
      <BusinessFacts business={displayNames(business)} />
      {permits && <PermitList permits={permits} />}
      {detail.value || detail.error ? (
        <ViolationList {...business} />
      ) : (
        <Placeholder rows={permits ? 1 : 2} />
      )}
    </>
  );
});
