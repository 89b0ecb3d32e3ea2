import { observer } from 'mobx-react';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Notice from '../../common/Notice.js';
import BusinessMap from '../map/BusinessMap.js';
import { counted } from '../wording.js';
import PinCard from './PinCard.js';

const styles = StyleSheet.create({
  // Short of room, as with large text, the page scrolls and the map keeps its size.
  map: { flex: 1, minHeight: 280 },
  page: { flexGrow: 1 },
});

function leftOut({ pins, pinsReply, results }) {
  if (pinsReply.error) {
    return (
      results.hasMore &&
      'The map could not be updated. It shows only the rows loaded so far.'
    );
  }
  const { mappable = 0, total = 0 } = pinsReply.value ?? {};
  if (pins.length < mappable) {
    return `The map shows the first ${counted(pins.length, 'result')}. Narrow the search to see the rest.`;
  }
  return (
    total > mappable &&
    `Not on the map: ${counted(total - mappable, 'result')} with no location in Texas.`
  );
}

export default observer(function ResultMap({ children, onOpen, search }) {
  const { mapCenter, pins, query } = search;
  // A card stays while its pins load again, but not for another search.
  const [tap, setTap] = useState();
  const tapped = tap && tap.query === query ? tap.pins : [];
  const tappedIds = new Set(tapped.map(({ id }) => id));
  const selected = pins.filter(({ id }) => tappedIds.has(id));
  const note = leftOut(search);

  return (
    <ScrollView
      contentContainerStyle={styles.page}
      keyboardShouldPersistTaps="handled"
    >
      {children}
      {note && <Notice text={note} />}
      <View style={styles.map}>
        <BusinessMap
          center={mapCenter}
          onSelect={(onSpot) => setTap({ pins: onSpot, query })}
          pins={pins}
          selectedId={selected[0]?.id}
        />
        {selected.length > 0 && (
          <PinCard onClose={() => setTap()} onOpen={onOpen} pins={selected} />
        )}
      </View>
    </ScrollView>
  );
});
