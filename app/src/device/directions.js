import { Linking, Platform } from 'react-native';
import { appleMapsLink, geoLink } from './mapsLinks.js';

const mapsLink = Platform.OS === 'ios' ? appleMapsLink : geoLink;

/**
 * Rejects when no app takes the link. `canOpenURL` is not asked first: from
 * Android 11 on, it says no to links that would open.
 */
export const openDirections = (business) => Linking.openURL(mapsLink(business));
