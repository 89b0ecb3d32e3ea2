import { AppState } from 'react-native';

/** Calls `onChange(isActive)` when the app comes to the front or leaves it. */
export function watchForeground(onChange) {
  const subscription = AppState.addEventListener('change', (state) =>
    onChange(state === 'active'),
  );
  return () => subscription.remove();
}
