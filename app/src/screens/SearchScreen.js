import { useCallback } from 'react';
import useComplaintOpener from '../components/complaint/useComplaintOpener.js';
import BusinessFinder from '../components/search/BusinessFinder.js';

export default function SearchScreen({ navigation }) {
  const complaint = useComplaintOpener();
  const openDetail = useCallback(
    (business) => navigation.navigate('Business', { business }),
    [navigation],
  );

  return (
    <BusinessFinder
      onChoose={openDetail}
      onUnlisted={(placeName) => complaint.open({ placeName })}
      title="Search"
    />
  );
}
