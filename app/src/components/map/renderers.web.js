import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { t } from '../../i18n.js';
import { PALETTE, SIZE, TEXT } from '../../theme.js';

const styles = StyleSheet.create({
  notice: { margin: 'auto', padding: SIZE.gutter, textAlign: 'center' },
});

const Loading = () => (
  <ActivityIndicator
    aria-label={t('map.loading')}
    color={PALETTE.teal}
    style={styles.notice}
  />
);

const Failed = () => (
  <Text style={[TEXT.caption, styles.notice]}>{t('map.failed')}</Text>
);

/** Fetches a map right after the other screens, which do not wait for it. */
function deferred(loading) {
  loading.catch(() => {});
  const Loaded = lazy(() => loading);
  return function DeferredMap(props) {
    return (
      <ErrorBoundary FallbackComponent={Failed}>
        <Suspense fallback={<Loading />}>
          <Loaded {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}

export const FullMap = deferred(import('./outline/OutlineMap.js'));
export const SmallMap = deferred(import('./outline/OutlineMiniMap.js'));
