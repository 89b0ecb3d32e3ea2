import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import { formatDay, formatMoment } from '../../formats.js';
import { t } from '../../i18n.js';
import { PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  agency: { alignSelf: 'flex-start', backgroundColor: PALETTE.tealTint },
  bubble: { borderRadius: 12, gap: 2, maxWidth: '92%', padding: SIZE.gap },
  reporter: { alignSelf: 'flex-end', backgroundColor: PALETTE.backdrop },
});

/** The server never gives back what a reporter wrote, nor its exact time. */
export default function MessageBubble({ at, from, text }) {
  const isAgency = from === 'agency';
  return (
    <View style={[styles.bubble, isAgency ? styles.agency : styles.reporter]}>
      <BodyText kind="caption">
        {isAgency
          ? t('followUp.fromAgency', { when: formatMoment(at) })
          : t('followUp.fromYou', { when: formatDay(at) })}
      </BodyText>
      <BodyText selectable={isAgency}>
        {isAgency ? text : t('followUp.youAdded')}
      </BodyText>
    </View>
  );
}
