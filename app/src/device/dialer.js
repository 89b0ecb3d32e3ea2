import { Linking } from 'react-native';

/** The props of a link to a `tel:` or `sms:` address. */
export const dialerLink = (address, onFailure) => ({
  onPress: () => Linking.openURL(address).catch(onFailure),
});
