import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { isTyping, moveFocus } from '../device/focus.js';

/** A ref for the heading, which takes the focus when its screen comes to the front, unless a field has. */
export default function useHeadingFocus() {
  const heading = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const frame = requestAnimationFrame(() => {
        if (heading.current && !isTyping()) moveFocus(heading.current);
      });
      return () => cancelAnimationFrame(frame);
    }, []),
  );
  return heading;
}
