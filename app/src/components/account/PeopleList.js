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

const PLACES_NAMED = 2;

function placesOf({ places, role }) {
  const named = places
    .slice(0, PLACES_NAMED)
    .map(({ business, permitNumber }) =>
      business
        ? `${displayName(business.tradeName)}, ${streetAndCity(business)}`
        : t('links.permit', { number: permitNumber }),
    );
  const count = places.length - named.length;
  const more = count > 0 && t('links.people.morePlaces', { count });
  return joined([t(`links.roles.${role}`), ...named, more], '\n');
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
