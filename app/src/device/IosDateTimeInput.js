import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { PALETTE, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: SIZE.touch },
});

export default function IosDateTimeInput({
  label,
  maximumDate,
  minimumDate,
  onChange,
  value,
}) {
  return (
    <DateTimePicker
      accentColor={PALETTE.teal}
      accessibilityLabel={label}
      display="compact"
      maximumDate={maximumDate}
      minimumDate={minimumDate}
      mode="datetime"
      onValueChange={(event, date) => onChange(date)}
      style={styles.picker}
      themeVariant="light"
      value={value}
    />
  );
}
