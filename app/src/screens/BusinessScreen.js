import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect, useMemo } from 'react';
import ActionButton from '../common/ActionButton.js';
import LoadFailure from '../common/LoadFailure.js';
import Outcome from '../common/Outcome.js';
import Page from '../common/Page.js';
import Placeholder from '../common/Placeholder.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import BusinessDetail from '../components/business/BusinessDetail.js';
import shareBusiness from '../components/business/shareBusiness.js';
import useWhenReachable from '../components/useWhenReachable.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

function NoBusiness({ error, onRetry, onSearch }) {
  if (!error) return <Placeholder rows={4} />;
  if (error.status !== 404 || !error.refused) {
    return (
      <LoadFailure
        error={error}
        onRetry={onRetry}
        title={t('business.failed')}
      />
    );
  }
  return (
    <Outcome
      icon="search-off"
      text={t('business.gone.text')}
      title={t('business.gone.title')}
    >
      <ActionButton onPress={onSearch} title={t('common.titles.search')} />
    </Outcome>
  );
}

export default observer(function BusinessScreen({ navigation, route }) {
  const { businessId } = route.params;
  const { directory, toast } = useStores();
  const [known, detail] = useMemo(
    () => [directory.knownBusiness(businessId), directory.detailOf(businessId)],
    [businessId, directory],
  );
  useEffect(() => void detail.load(), [detail]);
  const { error, loading, value } = detail;
  const isStale = error ? !error.refused : Boolean(value?.savedAt);
  useWhenReachable(useIsFocused() && isStale && !loading, detail.load);
  // What the tapped row or pin knew is shown at once, unless the server denies it.
  const business = error?.refused ? undefined : (value ?? known);

  return (
    <Page
      action={
        business && {
          icon: 'share',
          label: t('common.share'),
          onPress: () => shareBusiness(business, toast),
        }
      }
      title={t('business.title')}
    >
      <ScrollingColumn>
        {business ? (
          <BusinessDetail
            business={business}
            detail={detail}
            onReport={() =>
              navigation.navigate('Complaint', { businessId: business.id })
            }
          />
        ) : (
          <NoBusiness
            error={error}
            onRetry={detail.load}
            onSearch={() => navigation.popTo('Search')}
          />
        )}
      </ScrollingColumn>
    </Page>
  );
});
