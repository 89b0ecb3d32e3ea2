import { STATUSES_OF } from '../../../../rules/review.js';
import { FormTextInput } from '../../../src/shared.js';
import Choices from '../../common/Choices.js';
import { OUTCOMES, PRIORITIES, STATUSES } from '../../labels.js';
import AssigneeField from './AssigneeField.js';
import BusinessField from './BusinessField.js';

const optionsOf = (titles) =>
  Object.entries(titles).map(([value, title]) => ({ title, value }));

const oneOf = (options) => ({
  Field: ({ name }) => <Choices name={name} options={options} />,
});

const typed = (label, hint) => ({
  Field: ({ name }) => (
    <FormTextInput hint={hint} label={label} name={name} submits />
  ),
  submitTitle: 'Save',
});

/** The open statuses that all of these reports can move on to. */
const statusesAhead = (reports) =>
  optionsOf(STATUSES).filter(
    ({ value }) =>
      value !== 'closed' &&
      reports.every(({ kind, status }) => {
        const steps = STATUSES_OF[kind];
        return steps.indexOf(value) > steps.indexOf(status);
      }),
  );

function StatusField({ name, reports }) {
  const options = statusesAhead(reports);
  if (options.length > 0) return <Choices name={name} options={options} />;
  return <p>There is no later status but Closed, which takes an outcome.</p>;
}

/** For each field of a report, its dialog. The subject follows the `title`. */
export default {
  assignee: { Field: AssigneeField, submitTitle: 'Save', title: 'Assign' },
  businessId: { Field: BusinessField, title: 'Business of' },
  caseNumber: {
    ...typed('Case number', 'The agency’s own. Leave it empty for none.'),
    title: 'Case number of',
  },
  duplicateOf: {
    ...typed('Reference code of the original', 'Leave it empty for none.'),
    title: 'Original of',
  },
  hold: {
    ...oneOf([
      { title: 'Put on hold', value: true },
      { title: 'Lift the hold', value: false },
    ]),
    text: 'A purge never erases a report that is on hold.',
    title: 'Hold on',
  },
  outcome: {
    ...oneOf(optionsOf(OUTCOMES)),
    text: 'A citizen who reported sees the outcome. Spam shows only as closed.',
    title: 'Close',
  },
  priority: { ...oneOf(optionsOf(PRIORITIES)), title: 'Priority of' },
  status: {
    Field: StatusField,
    text: 'The reporter sees the status, and it only moves forward.',
    title: 'Status of',
  },
};
