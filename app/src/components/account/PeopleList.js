import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import Outcome from '../../common/Outcome.js';
import Panel from '../../common/Panel.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { textsOfPerson } from '../../stores/account/linkLists.js';
import { RULED, SIZE } from '../../theme.js';
import { streetAndCity } from '../wording.js';
import PersonRow from './PersonRow.js';
import SearchableList from './SearchableList.js';

const styles = StyleSheet.create({
  row: { ...RULED, paddingVertical: SIZE.gap },
});

function placesOf({ places: [{ business, permitNumber }, ...others], role }) {
  const first = business
    ? `${displayName(business.tradeName)}, ${streetAndCity(business)}`
    : t('links.permit', { number: permitNumber });
  const count = others.length;
  const more = count > 0 && t('links.people.morePlaces', { count });
  return joined([`${t(`links.roles.${role}`)} · ${first}`, more], '\n');
}

/** Everyone who can file for the permits that the account holds. */
export default function PeopleList({ people }) {
  if (people.length === 0) {
    return (
      <Outcome
        icon="group"
        text={t('links.people.emptyText')}
        title={t('links.people.empty')}
      />
    );
  }
  return (
    <Panel>
      <SearchableList
        first={20}
        isAlwaysSearchable
        items={people}
        name="people"
        textsOf={textsOfPerson}
      >
        {(shown) => (
          <View>
            {shown.map((person) => (
              <View key={person.email} style={styles.row}>
                <PersonRow person={person} places={placesOf(person)} />
              </View>
            ))}
          </View>
        )}
      </SearchableList>
    </Panel>
  );
}
