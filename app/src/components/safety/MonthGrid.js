import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import Panel from '../../common/Panel.js';
import { currentLocale } from '../../formats.js';
import { PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    borderRadius: SIZE.touch,
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZE.touch,
  },
  today: { backgroundColor: PALETTE.tealTint },
  week: { flexDirection: 'row' },
});

const spelled = (day, parts) =>
  day.toDate().toLocaleDateString(currentLocale(), parts);

const row = (key, first, draw) => (
  <View key={key} style={styles.week}>
    {[0, 1, 2, 3, 4, 5, 6].map((i) => draw(first.add(i, 'day')))}
  </View>
);

/** This month, with today marked. */
export default function MonthGrid() {
  const today = dayjs();
  const first = today.startOf('month').startOf('week');
  const heading = (day) => (
    <View key={day.day()} style={styles.cell}>
      <BodyText kind="caption">{spelled(day, { weekday: 'narrow' })}</BodyText>
    </View>
  );
  const date = (day) => (
    <View
      key={day.day()}
      style={[styles.cell, day.isSame(today, 'day') && styles.today]}
    >
      <BodyText kind={day.isSame(today, 'month') ? 'label' : 'caption'}>
        {day.date()}
      </BodyText>
    </View>
  );

  return (
    <Panel title={spelled(today, { month: 'long', year: 'numeric' })}>
      {row('names', first, heading)}
      {[0, 1, 2, 3, 4, 5].map((i) => row(i, first.add(i, 'week'), date))}
    </Panel>
  );
}
