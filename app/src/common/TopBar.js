import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { isValidElement, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTyping, moveFocus } from '../device/focus.js';
import { t } from '../i18n.js';
import { PALETTE, SIZE } from '../theme.js';
import BodyText from './BodyText.js';
import GlyphButton from './GlyphButton.js';

const styles = StyleSheet.create({
  bar: { backgroundColor: PALETTE.bar, zIndex: 1 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: SIZE.header,
    paddingHorizontal: 4,
  },
  side: { minWidth: 56 },
  title: {
    color: PALETTE.onBar,
    flex: 1,
    fontWeight: '600',
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
  },
});

/** A ref for the heading, which takes the focus when its screen comes to the front, unless a field has. */
function useHeadingFocus() {
  const heading = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const frame = requestAnimationFrame(() => {
        if (heading.current && !isTyping()) moveFocus(heading.current);
      });
      return () => cancelAnimationFrame(frame);
    }, []),
  );
  return heading;
}

const buttonFor = (action) =>
  isValidElement(action)
    ? action
    : action && <GlyphButton color={PALETTE.onBar} {...action} />;

/** An action is `{ icon, label, onPress }` or an element. Children sit below the title, on teal. */
export default function TopBar({
  action,
  children,
  leading,
  secondAction,
  title,
}) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const { left, right, top } = useSafeAreaInsets();
  const heading = useHeadingFocus();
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
          {leading}
          {!isFirstScreen && (
            <GlyphButton
              color={PALETTE.onBar}
              icon="arrow-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <BodyText
          accessible
          heading={1}
          kind="title"
          maxFontSizeMultiplier={1.6}
          ref={heading}
          style={styles.title}
        >
          {title}
        </BodyText>
        {buttonFor(secondAction)}
        <View style={styles.side}>{buttonFor(action)}</View>
      </View>
      {children}
    </View>
  );
}
