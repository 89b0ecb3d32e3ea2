import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';

/** A ScrollView that keeps the focused field above the keyboard. */
export default function KeyboardScroll({
  contentContainerStyle,
  ref,
  ...props
}) {
  const view = useRef(null);
  useImperativeHandle(ref, () => ({
    scrollTo: ({ y }) => view.current.scrollToPosition(0, y),
  }));

  return (
    <KeyboardAwareScrollView
      // The library adds to `paddingBottom`, which it cannot find in an array.
      contentContainerStyle={StyleSheet.flatten(contentContainerStyle)}
      // Drawn edge to edge, an Android window does not shrink for the keyboard.
      enableOnAndroid
      enableResetScrollToCoords={false}
      keyboardShouldPersistTaps="handled"
      ref={view}
      {...props}
    />
  );
}
