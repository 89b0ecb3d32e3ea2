import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN } from '../theme.js';

const styles = StyleSheet.create({
  list: { ...COLUMN, flex: 1 },
});

const keyOf = ({ id }) => id;
const FROM_THE_TOP = { disabled: true };

/** A long list of items with ids, which refreshes on a pull. */
export default function RowList({
  empty,
  footer,
  header,
  items,
  onRefresh,
  ...props
}) {
  const [pulled, setPulled] = useState(false);

  async function pull() {
    setPulled(true);
    await onRefresh();
    setPulled(false);
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={keyOf}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={FROM_THE_TOP}
        onRefresh={pull}
        refreshing={pulled}
        tabIndex={0}
        {...props}
      />
    </View>
  );
}
