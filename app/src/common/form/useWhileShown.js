import { useNavigation } from '@react-navigation/native';

/**
 * Wraps what a screen does with a late answer, so that it does nothing once the
 * person has left: `request.then(whileShown(navigation.goBack))`.
 */
export default function useWhileShown() {
  const navigation = useNavigation();
  return (action) => (answer) =>
    navigation.isFocused() ? action(answer) : undefined;
}
