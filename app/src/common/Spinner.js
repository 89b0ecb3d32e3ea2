import { ActivityIndicator, StyleSheet } from 'react-native';
import { PALETTE } from '../theme.js';
import { t } from '../i18n.js';

const styles = StyleSheet.create({
  spinner: { padding: 24 },
});

export default function Spinner({ label = t('common.loading') }) {
  return (
    <ActivityIndicator
      accessibilityLabel={label}
      accessible
      color={PALETTE.teal}
      size="large"
      style={styles.spinner}
    />
  );
}
