import { observer } from 'mobx-react';
import { releaseSchema } from '../../../../rules/review.js';
import { validate } from '../../../../rules/validate.js';
import { FieldFrame, FormTextInput, useStores } from '../../../src/shared.js';
import { FormCheckbox } from '../../common/fields.js';
import { FormButton } from '../../common/FormDialog.js';
import { counted } from '../../labels.js';

/** Asks a supervisor whom a copy of these reports is for, and what goes in it. */
export default observer(function ReleaseButton({ reports, ...button }) {
  const { isSupervisor, release } = useStores();
  if (!isSupervisor) return null;
  const ids = reports.map(({ id }) => id);
  const subject =
    ids.length === 1 ? reports[0].refCode : counted(ids.length, 'report');
  return (
    <FormButton
      form={{
        check: (values) => validate(releaseSchema, { ...values, ids }),
        children: (
          <>
            <FormTextInput
              hint="A person or an agency, with any request number."
              label="Released to"
              name="recipient"
              submits
            />
            <FormCheckbox label="With private notes and history" name="notes" />
            <FormCheckbox
              label="With reporters and witnesses"
              name="reporter"
            />
            <FormCheckbox label="With photos" name="photos" />
            <FieldFrame name="ids" />
            {release.steps.length > 0 && (
              <p>This replaces the open copy and its blackouts.</p>
            )}
          </>
        ),
        initial: {
          notes: false,
          photos: false,
          recipient: '',
          reporter: false,
        },
        send: release.make,
        submitTitle: 'Make the copy',
        text: 'The release is recorded now, with your name. You can then black out passages, and print. The stored reports do not change.',
        title: `Release copy of ${subject}`,
      }}
      {...button}
    />
  );
});
