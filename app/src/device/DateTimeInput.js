import { Platform } from 'react-native';
import AndroidDateTimeInput from './AndroidDateTimeInput.js';
import IosDateTimeInput from './IosDateTimeInput.js';

/**
 * The platform's picker for a Date. `label` is its accessible name; the caller
 * draws the visible label and any error.
 */
export default Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;
