import { getLocales } from 'react-native-localize';

/** The person's language tags, most preferred first. */
export const preferredLanguages = () =>
  getLocales().map(({ languageTag }) => languageTag);

/** A phone's screen reader goes by the system's language. */
export function declareLanguage() {}
