import DialogButton from './DialogButton.js';
import FormDialog from './FormDialog.js';

/** A Button that asks first. `question` is the props of a FormDialog. */
export default function AskingButton({ question, ...button }) {
  return (
    <DialogButton
      dialog={(onClose) => <FormDialog {...question} onClose={onClose} />}
      {...button}
    />
  );
}
