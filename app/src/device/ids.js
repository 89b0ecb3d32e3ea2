// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export const newId = () => v4();
