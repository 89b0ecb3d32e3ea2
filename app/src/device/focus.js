import { AccessibilityInfo, TextInput } from 'react-native';

/** Puts the screen reader on a view that is `accessible`. */
export const moveFocus = (view) =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

export const isTyping = () => Boolean(TextInput.State.currentlyFocusedInput());
