import { DynamicColorIOS, Platform, PlatformColor } from 'react-native';

/** A color that the system turns light or dark. Android finds it in res/values. */
export const adaptiveColor = (name, [light, dark]) =>
  Platform.OS === 'ios'
    ? DynamicColorIOS({ dark, light })
    : PlatformColor(`@color/${name}`);

/** Android reads such a color only when it makes a view. */
export const REPAINTS_BY_ITSELF = Platform.OS === 'ios';
