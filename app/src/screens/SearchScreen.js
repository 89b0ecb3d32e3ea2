import { useCallback } from 'react';
import BusinessFinder from '../components/search/BusinessFinder.js';
import { t } from '../i18n.js';

export default function SearchScreen({ navigation }) {
  const openBusiness = useCallback(
    ({ id }) => navigation.navigate('Business', { businessId: id }),
    [navigation],
  );

  return (
    <BusinessFinder
      onChoose={openBusiness}
      onUnlisted={(placeName) =>
        navigation.navigate('Complaint', { placeName })
      }
      title={t('common.titles.search')}
      withCases
    />
  );
}
