import { StyleSheet, View } from 'react-native';
import BodyText from './BodyText.js';
import { PALETTE, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  band: {
    backgroundColor: PALETTE.tealDark,
    gap: 2,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 20,
  },
  lead: { color: PALETTE.surface },
  promise: { color: PALETTE.tealTint },
});

/** The band at the top of a first screen. Children attach below it. */
export default function IntroBand({ children, text, title }) {
  return (
    <View>
      <View style={styles.band}>
        <BodyText heading={2} kind="title" style={styles.lead}>
          {title}
        </BodyText>
        <BodyText style={styles.promise}>{text}</BodyText>
      </View>
      {children}
    </View>
  );
}
