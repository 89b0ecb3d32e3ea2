import { observer } from 'mobx-react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import BusinessMap from '../map/BusinessMap.js';
import PinCard from './PinCard.js';
import ResultSummary from './ResultSummary.js';

const styles = StyleSheet.create({
  // Short of room, as with large text, the page scrolls and the map keeps its size.
  map: { flex: 1, minHeight: 280 },
  page: { flexGrow: 1 },
});

/** What the map leaves out, or why it is empty. */
function noteOf({ earlierQuery, map, query, results }) {
  if (!query) return !earlierQuery && t('search.start.text');
  if (map.showsRows) return results.hasMore && t('map.rowsOnly');
  if (map.failed) return t('map.noDetail');
  const { mappable = 0, total = 0 } = map.whole ?? {};
  return total > mappable && t('map.unmapped', { count: total - mappable });
}

export default observer(function ResultMap({ onChoose, search }) {
  const { map, nearMe } = search;
  const note = noteOf(search);

  return (
    <ScrollView
      contentContainerStyle={styles.page}
      keyboardShouldPersistTaps="handled"
    >
      <ResultSummary search={search} />
      {note && <Notice text={note} />}
      <View style={styles.map}>
        <BusinessMap
          {...map.home}
          here={nearMe.position}
          onSelect={map.select}
          onView={map.follow}
          pins={map.pins}
          selectedId={map.spot?.pins[0].id}
        />
        {map.spot && (
          <PinCard
            {...map.spot}
            onChoose={onChoose}
            onClose={() => map.select([])}
          />
        )}
      </View>
    </ScrollView>
  );
});
