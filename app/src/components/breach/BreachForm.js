import { observer } from 'mobx-react';
import { View } from 'react-native';
import FormChoice, { YES_OR_NO } from '../../common/form/FormChoice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import Panel from '../../common/Panel.js';
import { useStores } from '../../stores/context.js';
import PermitHeading from '../account/PermitHeading.js';
import DescriptionInput from '../DescriptionInput.js';
import DiscardButton from '../DiscardButton.js';
import IncidentTimeInput from '../IncidentTimeInput.js';
import TrialNotice from '../TrialNotice.js';
import { streetAndCity } from '../wording.js';
import BreachNotices from './BreachNotices.js';

const asOption = ({ business, permitNumber }) => ({
  detail: `${streetAndCity(business)} · Permit ${permitNumber}`,
  title: business.tradeName,
  value: permitNumber,
});

export default observer(function BreachForm({ onFiled }) {
  const { server, session } = useStores();
  const { breachDraft: draft, links } = session.accountStores;
  const { form, link } = draft;

  return (
    <FormBody
      blockedBy={server.unreachable && 'Filing needs a connection.'}
      form={form}
      onDone={onFiled}
      submitTitle="Submit report"
    >
      <View>
        <BreachNotices draft={draft} onFiled={onFiled} />
        <TrialNotice />
      </View>
      <Panel title="Premises">
        {link && links.linked.length === 1 ? (
          <PermitHeading {...link} />
        ) : (
          <FormChoice
            label="Premises"
            labeledAbove
            name="permitNumber"
            options={links.linked.map(asOption)}
          />
        )}
      </Panel>
      <Panel title="Incident">
        <IncidentTimeInput county={link?.business.county} />
        <FormTextInput
          label="Location on the premises"
          name="locationOnPremises"
          next="description"
          placeholder="Patio, bar, parking lot"
        />
        <DescriptionInput placeholder="What happened, who was involved, and what staff did" />
        <FormTextInput
          inputMode="numeric"
          label="Number of persons involved"
          name="personsInvolved"
        />
        <FormChoice
          across
          label="Was anyone injured?"
          name="injuries"
          options={YES_OR_NO}
        />
      </Panel>
      <Panel title="Police and contact">
        <FormChoice
          across
          label="Were the police called?"
          name="policeCalled"
          options={YES_OR_NO}
        />
        {form.values.policeCalled && (
          <FormTextInput
            {...CODE_KEYBOARD}
            hint="If there is none so far, write “not issued yet”."
            label="Police case number"
            name="policeCaseNo"
            next="contact"
          />
        )}
        <FormTextInput
          hint={`The confirmation goes to ${session.account.email}.`}
          label="Contact person and phone (optional)"
          name="contact"
        />
      </Panel>
      <DiscardButton draft={draft} />
    </FormBody>
  );
});
