import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;
const SIDE = 64;

const styles = StyleSheet.create({
  shield: { height: SIDE, position: 'absolute', width: SIDE, zIndex: 10 },
});

const spot = observable.box(null, { deep: false });
const moveTo = (place) => runInAction(() => spot.set(place));
let timer;

/** Wraps a button's `onPress`, so that the spot that was tapped is shielded. */
export const shielded = (onPress) => (event) => {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A press by key has no spot.
  if (pageX) {
    moveTo({ left: pageX - SIDE / 2, top: pageY - SIDE / 2 });
    clearTimeout(timer);
    timer = setTimeout(() => moveTo(null), DOUBLE_TAP_MS);
  }
  onPress?.(event);
};

/**
 * Takes the second half of a double tap, which would land on whatever the first
 * half put under the finger. It goes last in the app's root and in each Modal.
 */
export default observer(function TapShield() {
  const place = spot.get();
  return place && <View collapsable={false} style={[styles.shield, place]} />;
});
