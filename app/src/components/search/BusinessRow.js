import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import IconDisc from '../../common/IconDisc.js';
import Tappable from '../../common/Tappable.js';
import { formatDay, joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { PALETTE, RULED, SIZE } from '../../theme.js';
import StatusLine from '../business/StatusLine.js';
import { permitTag } from '../statusTags.js';
import {
  formatCases,
  formatDistance,
  streetAndCity,
  TYPE_ICONS,
} from '../wording.js';

const styles = StyleSheet.create({
  row: {
    ...RULED,
    alignItems: 'center',
    backgroundColor: PALETTE.surface,
    flexDirection: 'row',
    gap: SIZE.gap,
    paddingLeft: SIZE.gutter,
    paddingRight: 8,
    paddingVertical: SIZE.gap,
  },
  words: { flex: 1, gap: 2 },
});

const describeCase = ({ category, date, formerHolder }) =>
  t(formerHolder ? 'search.latestFormerCase' : 'search.latestCase', {
    category,
    day: formatDay(date),
  });

/** A search result, or a pin. The heading of one that `isInGroup` has its distance. */
export default memo(function BusinessRow({ business, isInGroup, onPress }) {
  const { aliases = [], latestCase, status, type, violationCount } = business;
  const name = displayName(business.tradeName);
  const otherNames =
    aliases.length > 0 &&
    t('search.alsoKnownAs', { names: joined(aliases.map(displayName)) });
  const place = streetAndCity(business) || t('search.noAddress');
  const latest = latestCase && describeCase(latestCase);
  const distance = !isInGroup && formatDistance(business);
  const facts = [t(`terms.businessTypes.${type}`), distance];

  return (
    <Tappable
      aria-label={joined([
        name,
        otherNames,
        place,
        permitTag(status)?.text,
        ...facts,
        formatCases(violationCount),
        latest,
      ])}
      onPress={() => onPress(business)}
      style={styles.row}
    >
      <IconDisc
        icon={TYPE_ICONS[type]}
        tone={status === 'active' ? 'info' : 'plain'}
      />
      <View style={styles.words}>
        <BodyText kind="label">{name}</BodyText>
        {otherNames && <BodyText kind="note">{otherNames}</BodyText>}
        <BodyText kind="caption">{place}</BodyText>
        <StatusLine cases={violationCount} facts={facts} status={status} />
        {latest && <BodyText kind="caption">{latest}</BodyText>}
      </View>
      <Glyph color={PALETTE.inkMuted} name="chevron-right" />
    </Tappable>
  );
});
