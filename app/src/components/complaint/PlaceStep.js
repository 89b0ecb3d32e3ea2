import { observer } from 'mobx-react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import ButtonRow from '../../common/ButtonRow.js';
import FieldFrame from '../../common/form/FieldFrame.js';
import FormTextInput from '../../common/form/FormTextInput.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import WrappingRow from '../../common/WrappingRow.js';
import { t } from '../../i18n.js';
import { SIZE } from '../../theme.js';
import { streetAndCity } from '../wording.js';
import NearestBusinesses from './NearestBusinesses.js';
import PositionButton from './PositionButton.js';

const styles = StyleSheet.create({
  choices: { gap: SIZE.gap },
  name: { flexBasis: 140, flexGrow: 1 },
});

const TypedPlace = ({ onFindBusiness }) => (
  <>
    <FormTextInput
      autoCapitalize="words"
      label={t('complaint.place.name')}
      name="placeName"
      next="placeAddress"
    />
    <FormTextInput
      autoCapitalize="words"
      label={t('common.address')}
      name="placeAddress"
      placeholder={t('complaint.place.addressPlaceholder')}
    />
    <ActionButton
      icon="search"
      look="outline"
      onPress={onFindBusiness}
      title={t('complaint.place.findInstead')}
    />
  </>
);

function ChosenBusiness({ business, isChanging, onToggle }) {
  const name = displayName(business.tradeName);
  useAnnouncement(name);
  return (
    <WrappingRow>
      <View style={styles.name}>
        <BodyText kind="label">{name}</BodyText>
        <BodyText kind="caption">{streetAndCity(business)}</BodyText>
      </View>
      <ActionButton
        look="outline"
        onPress={onToggle}
        title={t(isChanging ? 'search.there.keep' : 'complaint.place.change')}
      />
    </WrappingRow>
  );
}

const Choices = ({ onFindBusiness, onPlace }) => (
  <View style={styles.choices}>
    <NearestBusinesses onChoose={(business) => onPlace({ business })} />
    <ButtonRow>
      <ActionButton
        icon="search"
        look="outline"
        onPress={onFindBusiness}
        title={t('complaint.place.find')}
      />
      <ActionButton
        icon="edit"
        look="outline"
        onPress={() => onPlace({ placeName: '' })}
        title={t('complaint.place.type')}
      />
    </ButtonRow>
  </View>
);

/** Once a business is chosen, it shrinks to that one's name. */
export default observer(function PlaceStep({ draft, onFindBusiness }) {
  const { business, typesPlace } = draft.form.values;
  const [isChanging, setChanging] = useState(false);

  function choose(place) {
    setChanging(false);
    draft.changePlace(place);
  }
  function find() {
    setChanging(false);
    onFindBusiness();
  }

  return (
    <>
      {typesPlace ? (
        <TypedPlace onFindBusiness={find} />
      ) : (
        <FieldFrame errorFirst name="businessId">
          <View style={styles.choices}>
            {business && (
              <ChosenBusiness
                business={business}
                isChanging={isChanging}
                onToggle={() => setChanging(!isChanging)}
              />
            )}
            {(!business || isChanging || draft.form.errors.businessId) && (
              <Choices onFindBusiness={find} onPlace={choose} />
            )}
          </View>
        </FieldFrame>
      )}
      <PositionButton draft={draft} />
    </>
  );
});
