import { StyleSheet, View } from 'react-native';
import { SIZE } from '../theme.js';
import BodyText from './BodyText.js';

const styles = StyleSheet.create({
  intro: { gap: SIZE.gap },
  words: { gap: 2, paddingHorizontal: 4, paddingVertical: 6 },
});

/** What a first screen is for. Children follow it. */
export default function IntroBand({ children, text, title }) {
  return (
    <View style={styles.intro}>
      <View style={styles.words}>
        <BodyText heading={2} kind="title">
          {title}
        </BodyText>
        <BodyText kind="caption">{text}</BodyText>
      </View>
      {children}
    </View>
  );
}
