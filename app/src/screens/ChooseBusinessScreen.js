import { useCallback } from 'react';
import BusinessFinder from '../components/search/BusinessFinder.js';
import { useStores } from '../stores/context.js';

export default function ChooseBusinessScreen({ navigation, route }) {
  const draft = useStores().complaints.draftFor(route.params);
  const choose = useCallback(
    (business) => {
      draft.chooseBusiness(business);
      navigation.goBack();
    },
    [draft, navigation],
  );

  function typeInstead(placeName) {
    draft.typePlace(placeName);
    navigation.goBack();
  }

  return (
    <BusinessFinder
      onChoose={choose}
      onUnlisted={typeInstead}
      title="Choose a Business"
    />
  );
}
