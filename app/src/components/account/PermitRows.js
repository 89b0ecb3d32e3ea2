import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import InputBox from '../../common/InputBox.js';
import { t } from '../../i18n.js';
import { finderOf } from '../../stores/account/linkLists.js';
import PermitRow from './PermitRow.js';
import StateTag from './StateTag.js';

const styles = StyleSheet.create({
  list: { gap: 8 },
});

const MORE = 20;

/**
 * The `first` few of any number of links, and a search for the rest. It does not
 * scroll by itself. With `chosen`, a permit number or '', the rows are a choice.
 */
export default function PermitRows({
  chosen,
  first = 4,
  links,
  onPress,
  showsState,
}) {
  const [{ count, typed }, setShown] = useState({ count: first, typed: '' });
  const find = useMemo(() => finderOf(links), [links]);
  const isLong = links.length > first;
  const found = isLong ? find(typed) : links;
  const shown = found.filter(
    (link, at) => at < count || link.permitNumber === chosen,
  );
  const isChoice = chosen !== undefined;

  return (
    <View style={styles.list}>
      {isLong && (
        <>
          <InputBox
            autoCorrect={false}
            label={t('links.rows.search')}
            onChangeText={(text) => setShown({ count: first, typed: text })}
            placeholder={t('links.rows.placeholder')}
            value={typed}
          />
          <BodyText aria-live="polite" kind="caption">
            {found.length > 0
              ? t('links.rows.count', { count: found.length })
              : t('links.rows.none')}
          </BodyText>
        </>
      )}
      <View
        {...(isChoice && {
          'aria-label': t('common.titles.permits'),
          role: 'radiogroup',
        })}
      >
        {shown.map((link) => (
          <PermitRow
            isChosen={isChoice ? link.permitNumber === chosen : undefined}
            key={link.id}
            onPress={() => onPress(link)}
            permit={link}
          >
            {showsState && <StateTag state={link.state} />}
          </PermitRow>
        ))}
      </View>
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
