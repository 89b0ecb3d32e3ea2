import { useNavigation } from '@react-navigation/native';

export default function useComplaintOpener() {
  const navigation = useNavigation();
  return {
    open: ({ business, ...params } = {}) =>
      navigation.navigate('Complaint', { businessId: business?.id, ...params }),
    repair: (mendId) => navigation.navigate('Complaint', { mendId }),
  };
}
