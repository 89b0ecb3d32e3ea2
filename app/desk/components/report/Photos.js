import { observer } from 'mobx-react';
import Button from '../../common/Button.js';
import Dialog, { DialogButton } from '../../common/Dialog.js';

const Photo = observer(function Photo({ name, photo }) {
  if (photo.error) {
    return (
      <Button icon="refresh" onClick={photo.load}>
        {`${name} did not load`}
      </Button>
    );
  }
  if (!photo.value) return <span className="thumbnail" />;
  const image = <img alt={name} src={photo.value} />;
  return (
    <DialogButton
      dialog={(onClose) => (
        <Dialog className="enlarged" onClose={onClose} title={name}>
          {image}
        </Dialog>
      )}
      look="thumbnail"
    >
      {image}
    </DialogButton>
  );
});

/** Thumbnails of these photos, `from` a PhotoCache. */
export default function Photos({ from, ids = [] }) {
  if (ids.length === 0) return null;
  return (
    <div className="line wraps">
      {ids.map((id, index) => (
        <Photo key={id} name={`Photo ${index + 1}`} photo={from.get(id)} />
      ))}
    </div>
  );
}
