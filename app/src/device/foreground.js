import { AppState } from 'react-native';

/** Calls `onChange(isActive)` when the app comes to the front or leaves it. */
export function watchForeground(onChange) {
  const subscription = AppState.addEventListener('change', (state) =>
    onChange(state === 'active'),
  );
  return () => subscription.remove();
}

/** Calls `task` whenever the app is in front, from now on. Returns its stop. */
export function whenInFront(task) {
  if (AppState.currentState !== 'background') task();
  return watchForeground((isActive) => isActive && task());
}
