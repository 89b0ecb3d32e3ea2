import { useCallback } from 'react';
import BusinessFinder from '../components/search/BusinessFinder.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

export default function ChooseBusinessScreen({ navigation, route }) {
  const draft = useStores().complaints.draftFor(route.params);
  const choose = useCallback(
    (place) => {
      if (!navigation.isFocused()) return;
      draft.changePlace(place);
      navigation.goBack();
    },
    [draft, navigation],
  );
  const chooseBusiness = useCallback(
    (business) => choose({ business }),
    [choose],
  );

  return (
    <BusinessFinder
      onChoose={chooseBusiness}
      onUnlisted={(placeName = '') => choose({ placeName })}
      title={t('complaint.chooseBusiness')}
    />
  );
}
