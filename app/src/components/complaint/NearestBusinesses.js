import { observer } from 'mobx-react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRoughlyPlaced } from '../../../../rules/businesses.js';
import { displayName } from '../../../../rules/licensedNames.js';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import ErrorText from '../../common/ErrorText.js';
import Glyph from '../../common/Glyph.js';
import Tappable from '../../common/Tappable.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import { PALETTE, RULED, SIZE } from '../../theme.js';
import { formatDistance, TYPE_ICONS } from '../wording.js';

const styles = StyleSheet.create({
  nearest: { gap: 4 },
  row: {
    ...RULED,
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZE.gap,
    paddingVertical: 8,
  },
  words: { flex: 1 },
});

function Row({ business, onPress }) {
  const name = displayName(business.tradeName);
  const facts = [
    displayName(business.address),
    formatDistance(business, { isFine: true }),
  ];
  return (
    <Tappable
      aria-label={joined([name, ...facts])}
      onPress={() => onPress(business)}
      style={styles.row}
    >
      <Glyph name={TYPE_ICONS[business.type]} />
      <View style={styles.words}>
        <BodyText kind="label">{name}</BodyText>
        <BodyText kind="caption">{joined(facts, ' · ')}</BodyText>
      </View>
      <Glyph color={PALETTE.inkMuted} name="chevron-right" />
    </Tappable>
  );
}

/** "I am there now": the nearest active businesses, of which one tap chooses one. */
export default observer(function NearestBusinesses({ onChoose }) {
  const { directory } = useStores();
  const [nearest] = useState(() => directory.nearest());
  const { error, loading, value } = nearest;
  const {
    isApproximate,
    items = [],
    trouble,
  } = (!loading && !error && value) || {};
  const heading = items.length > 0 && t('search.there.choose');
  useAnnouncement(heading);
  const doubt = isApproximate
    ? 'approximate'
    : items.some(isRoughlyPlaced) && 'rough';
  const failure = error ? 'offline' : trouble;

  return (
    <View style={styles.nearest}>
      <ActionButton
        busy={loading}
        icon="my-location"
        look={heading ? 'outline' : 'solid'}
        onPress={nearest.load}
        title={t(heading ? 'search.there.again' : 'search.there.ask')}
      />
      <ErrorText message={failure && `search.there.troubles.${failure}`} />
      {!failure && (
        <BodyText kind="caption">{heading || t('search.there.hint')}</BodyText>
      )}
      {items.map((business) => (
        <Row business={business} key={business.id} onPress={onChoose} />
      ))}
      {heading && doubt && (
        <BodyText kind="caption">{t(`search.there.${doubt}`)}</BodyText>
      )}
    </View>
  );
});
