import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { PALETTE, SIZE, TEXT } from '../theme.js';

const styles = StyleSheet.create({
  part: {
    borderColor: PALETTE.outline,
    borderRadius: SIZE.radius,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.touch,
    paddingHorizontal: SIZE.gap,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap },
});

// Android has one dialog for the date and another for the time. Each changes
// only its own half of the value.
const PARTS = [
  { format: 'ddd, MMM D, YYYY', mode: 'date' },
  { format: 'h:mm A', mode: 'time' },
];

export default function AndroidDateTimeInput({
  label,
  maximumDate,
  minimumDate,
  onChange,
  value,
}) {
  const open = (mode) =>
    DateTimePickerAndroid.open({
      maximumDate,
      minimumDate,
      mode,
      onValueChange: (event, date) => onChange(date),
      value,
    });

  return (
    <View style={styles.row}>
      {PARTS.map(({ format, mode }) => (
        <Pressable
          android_ripple={{ color: PALETTE.divider }}
          aria-label={`${label}: ${mode}`}
          aria-valuetext={dayjs(value).format(format)}
          key={mode}
          onPress={() => open(mode)}
          role="button"
          style={styles.part}
        >
          <Text style={TEXT.body}>{dayjs(value).format(format)}</Text>
        </Pressable>
      ))}
    </View>
  );
}
