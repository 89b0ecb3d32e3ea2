import { observer } from 'mobx-react';
import { useState } from 'react';
import {
  FailureNotice,
  FormContext,
  FormState,
  useFormContext,
} from '../../src/shared.js';
import Button from './Button.js';
import Dialog from './Dialog.js';

/**
 * A question or a small form, which closes once `send` has succeeded. It keeps
 * the `send` that it opened with, and so acts on what was on screen then.
 */
export default observer(function FormDialog({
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
        send: (value) => send({ ...value }).then(() => true),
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
            <Button onClick={dismiss}>Cancel</Button>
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
