import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the text. */
export function announce(text) {
  AccessibilityInfo.announceForAccessibility(text);
}
