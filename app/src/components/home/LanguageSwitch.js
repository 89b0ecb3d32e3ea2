import { LANGUAGES } from '../../../../rules/messages/languages.js';
import GlyphButton from '../../common/GlyphButton.js';
import { currentLanguage, switchLanguage } from '../../i18n.js';
import { PALETTE } from '../../theme.js';

/** Offers the next language, under its own name. */
export default function LanguageSwitch() {
  const all = Object.keys(LANGUAGES);
  const next = all[(all.indexOf(currentLanguage()) + 1) % all.length];
  return (
    <GlyphButton
      color={PALETTE.onBar}
      icon="language"
      label={LANGUAGES[next].name}
      labeled
      onPress={() => switchLanguage(next)}
    />
  );
}
