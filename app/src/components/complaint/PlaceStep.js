import { observer } from 'mobx-react';
import { View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import BodyText from '../../common/BodyText.js';
import FieldFrame from '../../common/form/FieldFrame.js';
import FormTextInput from '../../common/form/FormTextInput.js';
import { t } from '../../i18n.js';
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
          {find(t('complaint.place.findInstead'))}
        </>
      ) : (
        <>
          {business && (
            <View>
              <BodyText kind="label">
                {displayName(business.tradeName)}
              </BodyText>
              <BodyText kind="caption">{streetAndCity(business)}</BodyText>
            </View>
          )}
          <FieldFrame name="businessId">
            <ButtonRow>
              {business
                ? find(t('complaint.place.change'))
                : find(t('complaint.place.find'), 'solid')}
              <ActionButton
                icon="edit"
                look="outline"
                onPress={() => draft.changePlace({ placeName: '' })}
                title={t('complaint.place.type')}
              />
            </ButtonRow>
          </FieldFrame>
        </>
      )}
      <PositionButton draft={draft} />
    </>
  );
});
