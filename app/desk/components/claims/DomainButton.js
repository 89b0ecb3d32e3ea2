import { FormTextInput, useForm, useStores } from '../../../src/shared.js';
import { FormButton } from '../../common/FormDialog.js';

function WithdrawButton({ holderId, name }) {
  const { claims } = useStores();
  const { form } = useForm();
  return (
    <FormButton
      look="link"
      form={{
        look: 'danger',
        async send() {
          await claims.withdrawDomain(holderId);
          form.set({ domain: '' });
        },
        submitTitle: 'Withdraw domain',
        text: 'The links that it made are revoked too.',
        title: `Withdraw the domain of ${name}?`,
      }}
    >
      Withdraw a domain that was wrong
    </FormButton>
  );
}

/** `holder` is `{ permitHolderId, ownerName }`, with the `holderDomain` if it is known. */
export default function DomainButton({ holder }) {
  const { claims } = useStores();
  const { holderDomain, ownerName, permitHolderId } = holder;
  const name = ownerName ?? 'this holder';
  return (
    <FormButton
      label={`Domain of ${name}`}
      form={{
        children: (
          <>
            <FormTextInput
              hint="For example, moonrise.example. It replaces any earlier one."
              label="E-mail domain"
              name="domain"
              submits
            />
            {holderDomain !== null && (
              <WithdrawButton holderId={permitHolderId} name={name} />
            )}
          </>
        ),
        initial: { domain: holderDomain ?? '' },
        send: ({ domain }) => claims.recordDomain(permitHolderId, domain),
        submitTitle: 'Record domain',
        text: 'The first person with an address at this domain links as the holder with no letter. Confirm it with the holder first. A claim that already waits still needs your approval.',
        title: `Domain of ${name}`,
      }}
    >
      Domain
    </FormButton>
  );
}
