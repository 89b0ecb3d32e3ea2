import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import LoadFailure from '../../common/LoadFailure.js';
import Placeholder from '../../common/Placeholder.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

/** Draws `children(business)`: at once if the business was just on screen, or else once it has loaded. */
export default observer(function WithBusiness({ children, id }) {
  const { directory } = useStores();
  const [known] = useState(() => directory.knownBusiness(id));
  const [detail] = useState(() => directory.detailOf(id));
  useEffect(() => {
    if (!known) detail.load();
  }, [detail, known]);

  const business = known ?? detail.value;
  if (business) return children(business);
  return detail.error ? (
    <LoadFailure
      error={detail.error}
      onRetry={detail.load}
      title={t('complaint.businessFailed')}
    />
  ) : (
    <Placeholder rows={3} />
  );
});
