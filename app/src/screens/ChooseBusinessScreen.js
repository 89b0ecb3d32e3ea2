import { useCallback } from 'react';
import ExitButton from '../components/safety/ExitButton.js';
import BusinessFinder from '../components/search/BusinessFinder.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

export default function ChooseBusinessScreen({ navigation }) {
  const { draft } = useStores().complaints;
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
      exit={<ExitButton />}
      onChoose={chooseBusiness}
      onUnlisted={(placeName = '') => choose({ placeName })}
      title={t('complaint.chooseBusiness')}
    />
  );
}
