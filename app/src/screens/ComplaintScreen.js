import Page from '../common/Page.js';
import ComplaintForm from '../components/complaint/ComplaintForm.js';
import WithBusiness from '../components/complaint/WithBusiness.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';

/** Opens about a `businessId`, a typed `placeName` or neither. */
export default function ComplaintScreen({ route }) {
  const { businessId, placeName } = route.params ?? {};
  return (
    <Page action={<ExitButton />} title={t('common.titles.complaint')}>
      {businessId ? (
        <WithBusiness id={businessId}>
          {(business) => <ComplaintForm business={business} />}
        </WithBusiness>
      ) : (
        <ComplaintForm placeName={placeName} />
      )}
    </Page>
  );
}
