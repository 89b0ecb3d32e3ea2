import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import InputBox from '../../common/InputBox.js';
import { t } from '../../i18n.js';
import { searchIn } from '../../stores/account/linkLists.js';

const styles = StyleSheet.create({
  list: { gap: 8 },
});

const MORE = 20;

/**
 * The `first` few of any number of items, and a search for the rest. It does not
 * scroll by itself. `children(shown)` draws them, and `name` is the part of the
 * catalog's `links` that has its words.
 */
export default function SearchableList({
  children,
  first,
  isAlwaysSearchable,
  isKept,
  items,
  name,
  textsOf,
}) {
  const [{ count, typed }, setShown] = useState({ count: first, typed: '' });
  const find = useMemo(() => searchIn(items, textsOf), [items, textsOf]);
  const hasSearch = isAlwaysSearchable || items.length > first;
  const found = hasSearch ? find(typed) : items;
  const shown = found.filter((item, at) => at < count || isKept?.(item));

  return (
    <View style={styles.list}>
      {hasSearch && (
        <>
          <InputBox
            autoCorrect={false}
            label={t(`links.${name}.search`)}
            onChangeText={(text) => setShown({ count: first, typed: text })}
            placeholder={t(`links.${name}.placeholder`)}
            value={typed}
          />
          <BodyText aria-live="polite" kind="caption">
            {found.length > 0
              ? t(`links.${name}.count`, { count: found.length })
              : t(`links.${name}.none`)}
          </BodyText>
        </>
      )}
      {children(shown)}
      {shown.length < found.length && (
        <ActionButton
          look="text"
          onPress={() => setShown({ count: count + MORE, typed })}
          title={t('links.rows.more')}
        />
      )}
    </View>
  );
}
