import { observer } from 'mobx-react';
import { permitClassName } from '../../../../rules/permitClasses.js';
import {
  FieldFrame,
  FormChoice,
  FormTextInput,
  t,
  useForm,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';
import { Choices } from '../../common/fields.js';
import Section from '../../common/Section.js';
import BusinessSearch, { businessOption } from '../business/BusinessSearch.js';

const permitOption = (permit) => ({
  detail: `${t(permitClassName(permit.class))}, ${permit.status}`,
  title: permit.number,
  value: permit.number,
});

/** A licensed business and, for a breach, its permit. A complaint may type a place. */
export default observer(function PlaceFields({ kind }) {
  const { form } = useForm();
  const { business } = form.values;
  const isBreach = kind === 'breach';

  if (business) {
    const { detail, title } = businessOption(business);
    return (
      <Section level={2} title="Place">
        <FieldFrame name="businessId">
          <div className="line">
            <div className="event grows">
              <strong>{title}</strong>
              <small>{detail}</small>
            </div>
            <Button onClick={() => form.set({ business: null })}>
              Change business
            </Button>
          </div>
        </FieldFrame>
        {isBreach && (
          <FormChoice
            label="Permit"
            name="permitNumber"
            options={business.permits.map(permitOption)}
          />
        )}
      </Section>
    );
  }

  return (
    <Section level={2} title="Place">
      <FieldFrame name={isBreach ? 'permitNumber' : 'businessId'}>
        <BusinessSearch label="Licensed business">
          {(businesses) => (
            <Choices
              name="business"
              options={businesses.map((one) => ({
                ...businessOption(one),
                goesOn: true,
                value: one,
              }))}
            />
          )}
        </BusinessSearch>
      </FieldFrame>
      {!isBreach && (
        <>
          <FormTextInput
            label="Or the name of another place"
            name="placeName"
          />
          <FormTextInput label="Its address" name="placeAddress" />
        </>
      )}
    </Section>
  );
});
