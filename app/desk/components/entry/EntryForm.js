import { observer } from 'mobx-react';
import { useImperativeHandle } from 'react';
import { BREACH_CATEGORY } from '../../../../rules/review.js';
import { zoneOfCounty } from '../../../../rules/time.js';
import {
  DateTimeInput,
  FailureNotice,
  FieldFrame,
  FormChoice,
  FormContext,
  formatMoment,
  FormTextInput,
  t,
  useForm,
  useFormContext,
  useStores,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';
import { FormCheckbox, optionsOf } from '../../common/fields.js';
import { FormButton } from '../../common/FormDialog.js';
import Section from '../../common/Section.js';
import { CATEGORIES, CHANNELS } from '../../labels.js';
import PlaceFields from './PlaceFields.js';

/** The props of a breach report's field, with the label that holders see. */
const breach = (name) => ({ label: t(`breach.facts.${name}`), name });

/** Typed by this computer's clock, and read back by that of the premises. */
const MomentField = observer(function MomentField({ hint, label, name }) {
  const { form } = useForm();
  const { business, [name]: value } = form.values;
  const zone = business ? zoneOfCounty(business.county) : undefined;
  return (
    <FieldFrame
      hint={value ? formatMoment(value, zone) : hint}
      label={label}
      name={name}
    >
      <DateTimeInput
        label={label}
        onChange={(date) => form.set({ [name]: date })}
        value={value}
      />
    </FieldFrame>
  );
});

const Happened = () => (
  <MomentField
    hint="In this computer’s time zone."
    label="When it happened"
    name="occurredAt"
  />
);

const Description = () => (
  <FormTextInput
    hint="In the reporter’s own words, as far as you have them."
    label="What happened"
    multiline
    name="description"
  />
);

const ComplaintFields = observer(function ComplaintFields() {
  const { anonymous } = useForm().form.values;
  return (
    <>
      <Section level={2} title="Incident">
        <FormChoice
          across
          label="Category"
          name="category"
          options={optionsOf(CATEGORIES).filter(
            ({ value }) => value !== BREACH_CATEGORY,
          )}
        />
        <Happened />
        <Description />
      </Section>
      <Section level={2} title="Reporter">
        <FormCheckbox label="Anonymous" name="anonymous" />
        {!anonymous && (
          <>
            <FormTextInput label="Name" name="reporterName" />
            <FormTextInput label="E-mail" name="reporterEmail" />
            <FormTextInput label="Phone" name="reporterPhone" />
          </>
        )}
      </Section>
    </>
  );
});

const BreachFields = observer(function BreachFields() {
  const { policeCalled } = useForm().form.values;
  return (
    <>
      <Section level={2} title="Incident">
        <Happened />
        <FormChoice across {...breach('serious')} />
        <FormTextInput {...breach('locationOnPremises')} />
        <Description />
        <FormTextInput inputMode="numeric" {...breach('personsInvolved')} />
        <FormChoice across {...breach('injuries')} />
        <FormChoice across {...breach('policeCalled')} />
        {policeCalled && (
          <>
            <FormTextInput
              hint="If there is none so far, write “not issued yet”."
              {...breach('policeCaseNo')}
            />
            <FormTextInput hint="Optional" {...breach('policeAgency')} />
          </>
        )}
        <FormTextInput hint="Optional" multiline {...breach('witnesses')} />
      </Section>
      <Section level={2} title="Filer">
        <FormTextInput label="Name of whoever reported it" name="filerName" />
        <FormTextInput hint="Optional" {...breach('contact')} />
      </Section>
    </>
  );
});

export default observer(function EntryForm() {
  const { clear, form, kind } = useStores().entry;
  const context = useFormContext(form);
  // A refused form gives the focus to its first error, and then scrolls.
  useImperativeHandle(context.scroll, () => ({
    scrollTo: () => document.activeElement.scrollIntoView({ block: 'center' }),
  }));
  return (
    <FormContext value={context}>
      <div ref={context.column}>
        <Section level={2} title="How it came">
          <FormChoice
            across
            label="Came by"
            name="channel"
            options={optionsOf(CHANNELS)}
          />
          <MomentField
            hint="When it really reached the agency. A deadline is judged by this."
            label="When it came"
            name="receivedAt"
          />
          <div className="line">
            <Button onClick={() => form.set({ receivedAt: new Date() })}>
              It came just now
            </Button>
          </div>
        </Section>
        <PlaceFields kind={kind} />
        {kind === 'breach' ? <BreachFields /> : <ComplaintFields />}
        <div className="section">
          <FailureNotice />
          <div className="line">
            <Button
              aria-busy={form.submitting}
              look="solid"
              onClick={context.submit}
            >
              Enter report
            </Button>
            <FormButton
              disabled={!form.isEntered}
              form={{
                look: 'danger',
                send: () => clear(kind),
                submitTitle: 'Clear',
                title: 'Clear all that you typed?',
              }}
            >
              Clear the form
            </FormButton>
          </div>
        </div>
      </div>
    </FormContext>
  );
});
