import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { COLUMN } from '../theme.js';
import usePull from './usePull.js';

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
  const pull = usePull(onRefresh);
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
        tabIndex={0}
        {...pull}
        {...props}
      />
    </View>
  );
}
