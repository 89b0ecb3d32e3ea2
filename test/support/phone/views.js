import { createElement, useEffect, useImperativeHandle, useRef } from 'react';

// Native views that report back. Nothing is laid out under Jest.

export const SCREEN = { height: 844, width: 390, x: 0, y: 0 };
const INSETS = { bottom: 34, left: 0, right: 0, top: 47 };

function useOnMount(callback) {
  const first = useRef(callback);
  useEffect(() => void first.current(), []);
}

export function NativeSafeAreaProvider({ onInsetsChange, ...props }) {
  useOnMount(() =>
    onInsetsChange({ nativeEvent: { frame: SCREEN, insets: INSETS } }),
  );
  return createElement('RNCSafeAreaProvider', props);
}

/** The platform's map. It is ready at once, and arrives at once. */
export function NativeMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    _nativeTag: 1,
    arrive: (region) =>
      props.onRegionChangeComplete({ nativeEvent: { region } }),
  }));
  useOnMount(props.onMapReady);
  return createElement('RNMapsMapView', props);
}

export const mapCommands = {
  animateToRegion: (view, regionJson) => view.arrive(JSON.parse(regionJson)),
};
