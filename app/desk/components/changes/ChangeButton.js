import * as z from 'zod';
import { changeFields } from '../../../../rules/review.js';
import { validate } from '../../../../rules/validate.js';
import AskingButton from '../../common/AskingButton.js';
import CHANGES from './changes.js';

/**
 * Opens the dialog that changes one field of one report or many, and gives the
 * answer to `send`. `initial` is a text field's present value.
 */
export default function ChangeButton({
  initial = '',
  name,
  reports,
  send,
  subject,
  ...button
}) {
  const { Field, title, ...dialog } = CHANGES[name];
  const check = (values) =>
    validate(z.object(changeFields(reports[0].kind)), values);
  return (
    <AskingButton
      question={{
        ...dialog,
        check,
        children: <Field name={name} reports={reports} />,
        initial: { [name]: initial },
        send,
        title: `${title} ${subject}`,
      }}
      {...button}
    />
  );
}
