import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { PALETTE, SIZE, TEXT } from '../../theme.js';

const PRELOAD_AFTER_MS = 2_500;

const styles = StyleSheet.create({
  notice: { margin: 'auto', padding: SIZE.gutter, textAlign: 'center' },
});

const loading = (
  <ActivityIndicator
    aria-label="Loading the map"
    color={PALETTE.teal}
    style={styles.notice}
  />
);

const failed = (
  <Text style={[TEXT.caption, styles.notice]}>
    The map could not be loaded. Reload the page when you are online.
  </Text>
);

/** Keeps a map out of the first screen, but has it at hand before going offline. */
function deferred(load) {
  setTimeout(() => load().catch(() => {}), PRELOAD_AFTER_MS);
  const Loaded = lazy(load);
  return function DeferredMap(props) {
    return (
      <ErrorBoundary fallback={failed}>
        <Suspense fallback={loading}>
          <Loaded {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}

export const FullMap = deferred(() => import('./outline/OutlineMap.js'));
export const SmallMap = deferred(() => import('./outline/OutlineMiniMap.js'));
