import { useImperativeHandle, useRef } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';

/**
 * A ScrollView that keeps the focused field above the keyboard. On Android the
 * library stays off, since it needs a window that pans, and ours shrinks
 * (MainActivity.kt).
 */
export default function KeyboardScroll({ ref, ...props }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => ({
    scrollTo: ({ y }) => view.current.scrollToPosition(0, y),
  }));

  return (
    <KeyboardAwareScrollView
      enableResetScrollToCoords={false}
      keyboardShouldPersistTaps="handled"
      ref={view}
      {...props}
    />
  );
}
