import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { CARD, PALETTE, RAISED, SIZE } from '../theme.js';
import ActionButton from './ActionButton.js';
import ButtonRow from './ButtonRow.js';
import BodyText from './BodyText.js';
import { t } from '../i18n.js';
import TapShield from './TapShield.js';

const styles = StyleSheet.create({
  card: {
    ...RAISED,
    ...CARD,
    backgroundColor: PALETTE.surface,
    flexGrow: 0,
    maxWidth: 420,
    width: '100%',
  },
  content: { gap: SIZE.gutter, padding: 20 },
  scrim: {
    alignItems: 'center',
    backgroundColor: PALETTE.scrim,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 48,
  },
});

/** Asks before something that cannot be undone. Render it only while asking. */
export default function ConfirmDialog({
  no = t('common.cancel'),
  onNo,
  onYes,
  text,
  title,
  yes,
}) {
  return (
    <Modal
      aria-label={title}
      onRequestClose={onNo}
      supportedOrientations={['portrait', 'landscape']}
      transparent
    >
      <View style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.content} style={styles.card}>
          <BodyText heading={2} kind="title">
            {title}
          </BodyText>
          <BodyText>{text}</BodyText>
          <ButtonRow>
            <ActionButton look="outline" onPress={onNo} title={no} />
            <ActionButton look="danger" onPress={onYes} title={yes} />
          </ButtonRow>
        </ScrollView>
        <TapShield />
      </View>
    </Modal>
  );
}
