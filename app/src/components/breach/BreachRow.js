import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import StaticRow from '../../common/StaticRow.js';
import Tag from '../../common/Tag.js';
import Tappable from '../../common/Tappable.js';
import WrappingRow from '../../common/WrappingRow.js';
import { formatMoment, joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { PALETTE } from '../../theme.js';
import { reportTag } from '../statusTags.js';
import Confirmation from './Confirmation.js';

const styles = StyleSheet.create({
  opener: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  words: { flex: 1, gap: 6 },
});

/** A listed report, which opens. A legal record has no Remove. */
export default function BreachRow({ entry }) {
  const navigation = useNavigation();
  const { address, filerName, id, place, refCode, status, trial } = entry;
  const when = formatMoment(
    entry.occurredAt ?? entry.createdAt,
    entry.timeZone,
  );
  const where = address?.replace(/^[^,]+/, (street) => displayName(street));
  const what = joined([t('breach.list.kind'), filerName], ' · ');
  return (
    <StaticRow>
      <Tappable
        onPress={() => navigation.navigate('BreachRecord', { id })}
        style={styles.opener}
      >
        <View style={styles.words}>
          <BodyText kind="subtitle">{displayName(place)}</BodyText>
          <BodyText kind="caption">
            {joined([where, what, when], '\n')}
          </BodyText>
          <WrappingRow>
            <Tag {...reportTag(status)} />
            {entry.awaitsAnswer && (
              <Tag
                icon="mark-chat-unread"
                text={t('breach.agency.asks')}
                tone="warning"
              />
            )}
            {trial && <Tag text={t('myReports.trial')} tone="warning" />}
          </WrappingRow>
        </View>
        <Glyph color={PALETTE.inkMuted} name="chevron-right" />
      </Tappable>
      <Confirmation report={entry}>
        <BodyText kind="label" selectable>
          {refCode}
        </BodyText>
      </Confirmation>
    </StaticRow>
  );
}
