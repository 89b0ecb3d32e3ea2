import { observer } from 'mobx-react';
import { MAX_PHOTO_BYTES, MAX_PHOTOS } from '../../../../rules/complaints.js';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import FieldFrame from '../../common/form/FieldFrame.js';
import Notice from '../../common/Notice.js';
import WrappingRow from '../../common/WrappingRow.js';
import { openAppSettings } from '../../device/photos.js';
import { t } from '../../i18n.js';
import PhotoThumbnail from './PhotoThumbnail.js';

const LIMITS = { max: MAX_PHOTOS, megabytes: MAX_PHOTO_BYTES / 2 ** 20 };

function LeftOutNotice({ causes }) {
  const canBeAllowed = causes.includes('denied') && openAppSettings;
  return (
    <Notice
      actions={[
        canBeAllowed && {
          onPress: openAppSettings,
          title: t('photos.openSettings'),
        },
      ]}
      text={[...new Set(causes)]
        .map((cause) => t(`photos.causes.${cause}`, LIMITS))
        .join(' ')}
      title={t('photos.leftOut', { count: causes.length })}
      tone="bad"
    />
  );
}

/** The photos of the form around it. `picks` is a PhotoPicks. */
export default observer(function PhotoStep({ picks }) {
  const { busy, leftOut, names, room } = picks;
  const source = (from, icon, title) => (
    <ActionButton
      busy={busy}
      icon={icon}
      look="outline"
      onPress={() => picks.add(from)}
      title={title}
    />
  );

  return (
    <>
      {names.length > 0 && (
        <WrappingRow>
          {names.map((name, index) => (
            <PhotoThumbnail
              key={name}
              name={name}
              number={index + 1}
              onRemove={() => picks.remove(name)}
            />
          ))}
        </WrappingRow>
      )}
      {leftOut.length > 0 && <LeftOutNotice causes={leftOut} />}
      <FieldFrame hint={t('photos.hint', LIMITS)} name="photos">
        {room > 0 && (
          <ButtonRow>
            {source('camera', 'photo-camera', t('photos.take'))}
            {source('library', 'photo-library', t('photos.choose'))}
          </ButtonRow>
        )}
      </FieldFrame>
    </>
  );
});
