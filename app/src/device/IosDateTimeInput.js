import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { currentLocale } from '../formats.js';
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
      locale={currentLocale()}
      maximumDate={maximumDate}
      minimumDate={minimumDate}
      mode="datetime"
      onValueChange={(event, date) => onChange(date)}
      style={styles.picker}
      value={value}
    />
  );
}
