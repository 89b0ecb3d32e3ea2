import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTE, RAISED, SIZE } from '../theme.js';
import BodyText from './BodyText.js';
import GlyphButton from './GlyphButton.js';

const styles = StyleSheet.create({
  bar: { ...RAISED, backgroundColor: PALETTE.teal, zIndex: 1 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: SIZE.header,
    paddingHorizontal: 4,
  },
  side: { minWidth: SIZE.touch },
  title: {
    color: PALETTE.surface,
    flex: 1,
    fontWeight: '500',
    textAlign: 'center',
  },
});

/** `action` is `{ icon, label, onPress }`. Children sit below the title, on teal. */
export default function TopBar({ action, children, title }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const { left, right, top } = useSafeAreaInsets();
  const isFirstScreen = navigation.getState().routes[0].key === key;

  return (
    <View
      role="banner"
      style={[
        styles.bar,
        { paddingLeft: left, paddingRight: right, paddingTop: top },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.side}>
          {!isFirstScreen && (
            <GlyphButton
              color={PALETTE.surface}
              icon="arrow-back"
              label="Back"
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <BodyText
          heading={1}
          kind="title"
          maxFontSizeMultiplier={1.6}
          style={styles.title}
        >
          {title}
        </BodyText>
        <View style={styles.side}>
          {action && <GlyphButton color={PALETTE.surface} {...action} />}
        </View>
      </View>
      {children}
    </View>
  );
}
