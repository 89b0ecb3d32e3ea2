import { View } from 'react-native';
import { t } from '../../i18n.js';
import { textsOfLink } from '../../stores/account/linkLists.js';
import PermitRow from './PermitRow.js';
import SearchableList from './SearchableList.js';
import StateTag from './StateTag.js';

/** Any number of links. With `chosen`, a permit number or '', they are a choice. */
export default function PermitRows({
  chosen,
  first = 4,
  links,
  onPress,
  showsState,
}) {
  const isChoice = chosen !== undefined;
  const isChosen = (link) => link.permitNumber === chosen;
  return (
    <SearchableList
      first={first}
      isKept={isChosen}
      items={links}
      name="rows"
      textsOf={textsOfLink}
    >
      {(shown) => (
        <View
          {...(isChoice && {
            'aria-label': t('common.titles.permits'),
            role: 'radiogroup',
          })}
        >
          {shown.map((link) => (
            <PermitRow
              isChosen={isChoice ? isChosen(link) : undefined}
              key={link.id}
              onPress={() => onPress(link)}
              permit={link}
            >
              {showsState && <StateTag state={link.state} />}
            </PermitRow>
          ))}
        </View>
      )}
    </SearchableList>
  );
}
