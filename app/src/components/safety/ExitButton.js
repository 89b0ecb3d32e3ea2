import { CommonActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import GlyphButton from '../../common/GlyphButton.js';
import { t } from '../../i18n.js';
import { PALETTE } from '../../theme.js';

/** True of the navigation action that Exit sends, which no screen may hold up. */
export const isExit = ({ payload }) => payload?.routes?.[0].name === 'Neutral';

/** For a Page's `action`. Closes every screen, and shows the neutral one. */
export default function ExitButton() {
  const navigation = useNavigation();

  function exit() {
    Keyboard.dismiss();
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Neutral' }] }));
  }

  return (
    <GlyphButton
      color={PALETTE.onBar}
      icon="exit-to-app"
      label={t('safety.exit')}
      labeled
      onPress={exit}
    />
  );
}
