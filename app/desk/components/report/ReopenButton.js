import { reopenSchema } from '../../../../rules/review.js';
import { validate } from '../../../../rules/validate.js';
import { FormTextInput } from '../../../src/shared.js';
import AskingButton from '../../common/AskingButton.js';

export default function ReopenButton({ record, report }) {
  return (
    <AskingButton
      question={{
        check: (values) => validate(reopenSchema, values),
        children: (
          <FormTextInput
            hint="It goes in the history. The reporter does not see it."
            label="Reason"
            name="reason"
            submits
          />
        ),
        initial: { reason: '' },
        send: ({ reason }) => report.reopen(record, reason),
        submitTitle: 'Reopen',
        title: `Reopen ${record.refCode}`,
      }}
      icon="replay"
    >
      Reopen
    </AskingButton>
  );
}
