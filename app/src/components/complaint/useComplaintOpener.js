import { useNavigation } from '@react-navigation/native';
import { useStores } from '../../stores/context.js';

/** Opens the violation form: empty, about `{ business }` or `{ placeName }`, or on a failed report. */
export default function useComplaintOpener() {
  const navigation = useNavigation();
  const { complaints } = useStores();
  return {
    open(subject) {
      const ready = complaints.begin(subject);
      navigation.navigate(
        'Complaint',
        ready ? undefined : { instead: subject },
      );
    },
    repair(id) {
      complaints.beginRepair(id);
      navigation.navigate('Complaint', { repairing: true });
    },
  };
}
