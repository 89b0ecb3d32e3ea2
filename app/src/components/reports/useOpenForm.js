import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Gives `open(params)`, for the violation form or, with a `reportId`, an addition's.
 * The violation form takes the place of another report's page, since "Keep
 * nothing" lasts for as long as any such page is open.
 */
export default function useOpenForm() {
  const navigation = useNavigation();
  const { name } = useRoute();
  return (params) => {
    if (params?.reportId) navigation.navigate('AddToReport', params);
    else if (name === 'MyReports') navigation.navigate('Complaint', params);
    else navigation.replace('Complaint', params);
  };
}
