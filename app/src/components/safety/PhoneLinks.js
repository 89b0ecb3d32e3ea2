import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import ErrorText from '../../common/ErrorText.js';
import Glyph from '../../common/Glyph.js';
import Tappable from '../../common/Tappable.js';
import { dialerLink } from '../../device/dialer.js';
import { t } from '../../i18n.js';
import { PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  link: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 8 },
  links: { columnGap: SIZE.gutter, flexDirection: 'row', flexWrap: 'wrap' },
  title: { flexShrink: 1, textDecorationLine: 'underline' },
});

/** A number to `call`, and perhaps one to `text`. `title` replaces "Call …". */
export default function PhoneLinks({
  call,
  color = PALETTE.teal,
  text,
  title,
}) {
  const [failure, setFailure] = useState();
  const link = (scheme, number, icon, words) => (
    <Tappable
      role="link"
      style={styles.link}
      {...dialerLink(`${scheme}:${number.replace(/\D/g, '')}`, () =>
        setFailure('safety.noDialer'),
      )}
    >
      <Glyph color={color} name={icon} size={20} />
      <BodyText kind="label" style={[styles.title, { color }]}>
        {words}
      </BodyText>
    </Tappable>
  );

  return (
    <View>
      <View style={styles.links}>
        {link(
          'tel',
          call,
          'phone',
          title ?? t('safety.call', { number: call }),
        )}
        {text && link('sms', text, 'sms', t('safety.text', { number: text }))}
      </View>
      <BodyText kind="caption">
        {t(text ? 'safety.textsShow' : 'safety.callsShow')}
      </BodyText>
      <ErrorText message={failure} />
    </View>
  );
}
