import { StyleSheet, View } from 'react-native';
import BodyText from '../common/BodyText.js';
import { t } from '../i18n.js';
import { PALETTE, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    alignSelf: 'stretch',
    backgroundColor: PALETTE.tealTint,
    borderRadius: SIZE.radius,
    padding: SIZE.gap,
  },
  code: { maxWidth: '100%', textAlign: 'center' },
});

/** A code to be noted down. */
export default function ReferenceCode({
  code,
  kind = 'code',
  label = t('common.referenceCode'),
}) {
  return (
    <View style={styles.box}>
      <BodyText kind="caption">{label}</BodyText>
      <BodyText
        kind={kind}
        maxFontSizeMultiplier={1.4}
        selectable
        style={styles.code}
      >
        {code}
      </BodyText>
    </View>
  );
}
