import { ActivityIndicator, StyleSheet } from 'react-native';
import { PALETTE } from '../theme.js';

const styles = StyleSheet.create({
  spinner: { padding: 24 },
});

export default function Spinner({ label = 'Loading' }) {
  return (
    <ActivityIndicator
      aria-label={label}
      color={PALETTE.teal}
      size="large"
      style={styles.spinner}
    />
  );
}
