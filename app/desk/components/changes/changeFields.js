import { observer } from 'mobx-react';
import { STATUSES_OF } from '../../../../rules/review.js';
import {
  FormTextInput,
  joined,
  useForm,
  useStores,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';
import { Choices, optionsOf } from '../../common/fields.js';
import Loaded, { useLoadable } from '../../common/Loaded.js';
import { OUTCOMES, PRIORITIES, roleOf, STATUSES } from '../../labels.js';
import BusinessSearch, { businessOption } from '../business/BusinessSearch.js';

// Each is given the field's `name`, and the `reports` that are known to be meant.

export const HoldField = ({ name }) => (
  <Choices
    name={name}
    numbered
    options={[
      { title: 'Put on hold', value: true },
      { title: 'Lift the hold', value: false },
    ]}
  />
);

export const PriorityField = ({ name }) => (
  <Choices name={name} numbered options={optionsOf(PRIORITIES)} />
);

export const CaseNumberField = ({ name }) => (
  <FormTextInput
    hint="The agency’s own. Leave it empty for none."
    label="Case number"
    name={name}
    submits
  />
);

/** The open statuses that all of the reports can move on to. */
export function StatusField({ name, reports }) {
  const isAhead = (value) =>
    reports.every(({ kind, status }) => {
      const steps = STATUSES_OF[kind];
      return steps.indexOf(value) > steps.indexOf(status);
    });
  const options = optionsOf(STATUSES)
    .slice(1, -1)
    .filter(({ value }) => isAhead(value));
  return options.length > 0 ? (
    <Choices name={name} numbered options={options} />
  ) : (
    <p>There is no later status but Closed, which takes an outcome.</p>
  );
}

export const OutcomeField = observer(function OutcomeField({ name }) {
  const { form, submit } = useForm();
  if (form.values[name] !== 'duplicate') {
    const options = optionsOf(OUTCOMES).map((option) =>
      option.value === 'duplicate'
        ? { ...option, goesOn: true, title: 'Duplicate of…' }
        : option,
    );
    return <Choices name={name} numbered options={options} />;
  }
  return (
    <>
      <FormTextInput
        autoFocus
        hint="An open report of the same kind, which stays open."
        label="Reference code of the original"
        name="duplicateOf"
        submits
        value={form.values.duplicateOf ?? ''}
      />
      <footer>
        <Button aria-busy={form.submitting} look="solid" onClick={submit}>
          Close as duplicate
        </Button>
      </footer>
    </>
  );
});

export function AssigneeField({ name }) {
  const { api, session } = useStores();
  const reviewers = useLoadable(api.reviewers);
  const isOther = ({ email }) => email !== session.email;
  return (
    <>
      <FormTextInput
        hint="Or pick a reviewer below, who is then e-mailed."
        label="An office, or a reviewer’s address"
        name={name}
        submits
      />
      <Choices
        name={name}
        options={[
          { title: 'Assign to me', value: session.email },
          { title: 'Nobody', value: '' },
        ]}
      />
      <Loaded from={reviewers} rows={1} what="the reviewers">
        {({ items }) => (
          <Choices
            name={name}
            options={items.filter(isOther).map((reviewer) => ({
              detail: roleOf(reviewer),
              title: reviewer.email,
              value: reviewer.email,
            }))}
          />
        )}
      </Loaded>
    </>
  );
}

/** The businesses that a typed place may be, or any other by search. */
export function BusinessField({ name, reports }) {
  const { api } = useStores();
  const [first] = reports;
  const suggested = useLoadable(() => api.suggestions(first));
  const choices = (businesses) => (
    <Choices name={name} options={businesses.map(businessOption)} />
  );
  if (!first) return null;
  return (
    <>
      <p>{`Reported as ${joined([first.placeName, first.placeAddress])}`}</p>
      <BusinessSearch label="Search for another business" suggested={suggested}>
        {choices}
      </BusinessSearch>
      {reports.length === 1 && first.businessId && (
        <Choices
          name={name}
          options={[{ title: 'No business on record', value: '' }]}
        />
      )}
    </>
  );
}
