import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { currentLocale } from '../formats.js';
import { t } from '../i18n.js';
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
  pressed: { opacity: 0.6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap },
});

// Android has one dialog for the date and another for the time. Each changes
// only its own half of the value.
const PARTS = [
  {
    format: {
      day: 'numeric',
      month: 'short',
      weekday: 'short',
      year: 'numeric',
    },
    mode: 'date',
    name: 'fields.datePart',
  },
  {
    format: { hour: 'numeric', minute: '2-digit' },
    mode: 'time',
    name: 'fields.timePart',
  },
];

export default function AndroidDateTimeInput({
  label,
  maximumDate,
  minimumDate,
  onChange,
  value,
}) {
  const shown = (format) => value.toLocaleString(currentLocale(), format);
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
      {PARTS.map(({ format, mode, name }) => (
        <Pressable
          aria-label={t(name, { label })}
          aria-valuetext={shown(format)}
          key={mode}
          onPress={() => open(mode)}
          role="button"
          style={({ pressed }) => [styles.part, pressed && styles.pressed]}
        >
          <Text style={TEXT.body}>{shown(format)}</Text>
        </Pressable>
      ))}
    </View>
  );
}
