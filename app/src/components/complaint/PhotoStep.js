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

const explain = ({ cause, fileName }) =>
  t(`photos.causes.${cause}`, {
    ...LIMITS,
    file: fileName ? `“${fileName}”` : t('photos.theFile'),
  });

function LeftOutNotice({ leftOut }) {
  const canBeAllowed =
    leftOut.some(({ cause }) => cause === 'denied') && openAppSettings;
  return (
    <Notice
      actions={[
        canBeAllowed && {
          onPress: openAppSettings,
          title: t('photos.openSettings'),
        },
      ]}
      text={[...new Set(leftOut.map(explain))].join(' ')}
      title={t('photos.leftOut', { count: leftOut.length })}
      tone="bad"
    />
  );
}

/** The photos of the form around it. `photos` is a FormPhotos. */
export default observer(function PhotoStep({ photos }) {
  const { busy, leftOut, names, room } = photos;
  const source = (from, icon, title) => (
    <ActionButton
      busy={busy}
      icon={icon}
      look="outline"
      onPress={() => photos.add(from)}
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
              onRemove={() => photos.remove(name)}
            />
          ))}
        </WrappingRow>
      )}
      {leftOut.length > 0 && <LeftOutNotice leftOut={leftOut} />}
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
