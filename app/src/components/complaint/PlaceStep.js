import { observer } from 'mobx-react';
import { View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import BodyText from '../../common/BodyText.js';
import FieldFrame from '../../common/form/FieldFrame.js';
import FormTextInput from '../../common/form/FormTextInput.js';
import { streetAndCity } from '../wording.js';
import PositionButton from './PositionButton.js';

export default observer(function PlaceStep({ draft, onFindBusiness }) {
  const { business, typesPlace } = draft.form.values;
  const find = (title, look = 'outline') => (
    <ActionButton
      icon="search"
      look={look}
      onPress={onFindBusiness}
      title={title}
    />
  );

  return (
    <>
      {typesPlace ? (
        <>
          <FormTextInput
            autoCapitalize="words"
            label="Name of the place"
            name="placeName"
            next="placeAddress"
          />
          <FormTextInput
            autoCapitalize="words"
            label="Address"
            name="placeAddress"
            placeholder="Street and city"
          />
          {find('Find it in search instead')}
        </>
      ) : (
        <>
          {business && (
            <View>
              <BodyText kind="label">{business.tradeName}</BodyText>
              <BodyText kind="caption">{streetAndCity(business)}</BodyText>
            </View>
          )}
          <FieldFrame name="businessId">
            <ButtonRow>
              {business ? find('Change') : find('Find the business', 'solid')}
              <ActionButton
                icon="edit"
                look="outline"
                onPress={draft.typePlace}
                title="Type a place"
              />
            </ButtonRow>
          </FieldFrame>
        </>
      )}
      <PositionButton draft={draft} />
    </>
  );
});
