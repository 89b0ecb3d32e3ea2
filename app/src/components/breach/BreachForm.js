import { observer } from 'mobx-react';
import { View } from 'react-native';
import ChoiceEntry, { YES_OR_NO } from '../../common/form/ChoiceEntry.js';
import FormBody from '../../common/form/FormBody.js';
import TextEntry, { CODE_KEYBOARD } from '../../common/form/TextEntry.js';
import Panel from '../../common/Panel.js';
import { useStores } from '../../stores/context.js';
import PermitHeading from '../account/PermitHeading.js';
import DescriptionEntry from '../DescriptionEntry.js';
import DiscardButton from '../DiscardButton.js';
import IncidentTimeEntry from '../IncidentTimeEntry.js';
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
  const { breachDraft: draft, links } = session.mine;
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
          <ChoiceEntry
            label="Premises"
            labeledAbove
            name="permitNumber"
            options={links.linked.map(asOption)}
          />
        )}
      </Panel>
      <Panel title="Incident">
        <IncidentTimeEntry county={link?.business.county} />
        <TextEntry
          label="Location on the premises"
          name="locationOnPremises"
          next="description"
          placeholder="Patio, bar, parking lot"
        />
        <DescriptionEntry placeholder="What happened, who was involved, and what staff did" />
        <TextEntry
          inputMode="numeric"
          label="Number of persons involved"
          name="personsInvolved"
        />
        <ChoiceEntry
          across
          label="Was anyone injured?"
          name="injuries"
          options={YES_OR_NO}
        />
      </Panel>
      <Panel title="Police and contact">
        <ChoiceEntry
          across
          label="Were the police called?"
          name="policeCalled"
          options={YES_OR_NO}
        />
        {form.values.policeCalled && (
          <TextEntry
            {...CODE_KEYBOARD}
            hint="If there is none so far, write “not issued yet”."
            label="Police case number"
            name="policeCaseNo"
            next="contact"
          />
        )}
        <TextEntry
          hint={`The confirmation goes to ${session.account.email}.`}
          label="Contact person and phone (optional)"
          name="contact"
        />
      </Panel>
      <DiscardButton draft={draft} />
    </FormBody>
  );
});
