import Page from '../common/Page.js';
import MendingForm from '../components/complaint/MendingForm.js';
import NewComplaintForm from '../components/complaint/NewComplaintForm.js';
import WithBusiness from '../components/complaint/WithBusiness.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';

/** Opens about a `businessId`, a typed `placeName` or neither, or on the unsent report `mendId`. */
export default function ComplaintScreen({ route }) {
  const { businessId, mendId, placeName } = route.params ?? {};
  return (
    <Page action={<ExitButton />} title={t('common.titles.complaint')}>
      {mendId ? (
        <MendingForm id={mendId} />
      ) : businessId ? (
        <WithBusiness id={businessId}>
          {(business) => <NewComplaintForm business={business} />}
        </WithBusiness>
      ) : (
        <NewComplaintForm placeName={placeName} />
      )}
    </Page>
  );
}
