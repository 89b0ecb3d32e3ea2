import { observer } from 'mobx-react';
import { MAX_PHOTOS } from '../../../../rules/complaints.js';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import FieldFrame from '../../common/form/FieldFrame.js';
import WrappingRow from '../../common/WrappingRow.js';
import Notice from '../../common/Notice.js';
import { openAppSettings } from '../../device/photos.js';
import PhotoThumbnail from './PhotoThumbnail.js';

const TROUBLES = {
  denied:
    'The camera is off for this app. Allow it in your phone’s settings, or choose a photo instead.',
  no_camera: 'No camera is available. Choose a photo instead.',
  unusable:
    'That photo could not be prepared, so it was not added. Try another.',
};

export default observer(function PhotoStep({ draft }) {
  const { photos } = draft.form.values;
  const trouble = draft.troubles.photo;
  const source = (from, icon, title) => (
    <ActionButton
      busy={draft.waitingFor.photo}
      icon={icon}
      look="outline"
      onPress={() => draft.addPhotos(from)}
      title={title}
    />
  );

  return (
    <>
      {photos.length > 0 && (
        <WrappingRow>
          {photos.map((name, index) => (
            <PhotoThumbnail
              key={name}
              name={name}
              number={index + 1}
              onRemove={() => draft.removePhoto(name)}
            />
          ))}
        </WrappingRow>
      )}
      <FieldFrame
        hint={`Up to ${MAX_PHOTOS}. Location and camera details are removed from each.`}
        name="photos"
      >
        {photos.length < MAX_PHOTOS && (
          <ButtonRow>
            {source('camera', 'photo-camera', 'Take photo')}
            {source('library', 'photo-library', 'Choose photo')}
          </ButtonRow>
        )}
      </FieldFrame>
      {trouble && (
        <Notice
          actions={[
            trouble === 'denied' &&
              openAppSettings && {
                onPress: openAppSettings,
                title: 'Open settings',
              },
          ]}
          text={TROUBLES[trouble] ?? TROUBLES.unusable}
          tone="bad"
        />
      )}
    </>
  );
});
