import { observer } from 'mobx-react';
import { useState } from 'react';
import {
  FailureNotice,
  FormContext,
  FormState,
  useFormContext,
} from '../../src/shared.js';
import Button from './Button.js';
import Dialog, { DialogButton } from './Dialog.js';

/** A question or a small form, which closes only once `send` has succeeded. */
const FormDialog = observer(function FormDialog({
  cancelTitle = 'Cancel',
  check = (value) => ({ value }),
  children,
  initial = {},
  look = 'solid',
  onClose,
  send,
  submitTitle,
  text,
  title,
}) {
  const [form] = useState(
    () =>
      new FormState({
        check,
        initial: () => initial,
        async send(value) {
          await send({ ...value });
          return true;
        },
      }),
  );
  const context = useFormContext(form, onClose);
  const dismiss = () => form.submitting || onClose();

  return (
    <Dialog onClose={dismiss} title={title}>
      <FormContext value={context}>
        {text && <p>{text}</p>}
        <FailureNotice />
        {children}
        {submitTitle && (
          <footer>
            <Button onClick={dismiss}>{cancelTitle}</Button>
            <Button
              aria-busy={form.submitting}
              look={look}
              onClick={context.submit}
            >
              {submitTitle}
            </Button>
          </footer>
        )}
      </FormContext>
    </Dialog>
  );
});

export default FormDialog;

/** A Button that opens a FormDialog, whose props are `form`. */
export const FormButton = ({ form, ...button }) => (
  <DialogButton
    dialog={(onClose) => <FormDialog {...form} onClose={onClose} />}
    {...button}
  />
);
