import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** A view's size and its `onLayout`. Until that is called, a guess. */
export default function useSize(guessedHeight) {
  const { height, width } = useWindowDimensions();
  const [size, setSize] = useState({ height: guessedHeight ?? height, width });
  const onLayout = ({ nativeEvent: { layout } }) => {
    // A screen that is covered by another may be laid out at nothing.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ height: layout.height, width: layout.width });
    }
  };
  return [size, onLayout];
}
