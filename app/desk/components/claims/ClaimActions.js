import { useStores } from '../../../src/shared.js';
import AskingButton from '../../common/AskingButton.js';
import DomainButton from './DomainButton.js';

export default function ClaimActions({ claim }) {
  const { claims } = useStores();
  const { business, email, id, mailingAddress, permitNumber, state } = claim;
  const permit = `permit ${permitNumber} (${business.tradeName})`;
  const isPending = state === 'pending';

  const action = (verb, question) => (
    <AskingButton
      label={`${verb}: ${email}`}
      question={{ submitTitle: verb, ...question }}
    >
      {verb}
    </AskingButton>
  );

  return (
    <div className="line">
      {isPending &&
        action('Approve', {
          send: () => claims.approve(claim),
          text: `This links them as the holder of ${permit}, with no letter. Only the e-mail address is proved, so check who they are first.`,
          title: `Approve ${email}?`,
        })}
      {isPending &&
        action('Refuse', {
          look: 'danger',
          send: () => claims.revoke(claim),
          text: `They are told by e-mail, and any letter for ${permit} stops working.`,
          title: `Refuse ${email}?`,
        })}
      {state === 'linked' &&
        action('Revoke', {
          look: 'danger',
          send: () => claims.revoke(claim),
          text: `They can no longer file for ${permit}. Links that rest on this one end too.`,
          title: `Revoke ${email}?`,
        })}
      <DomainButton holder={{ ...claim, ownerName: business.ownerName }} />
      {isPending &&
        mailingAddress &&
        action('Letter', {
          send: () => claims.issueLetters([id]),
          submitTitle: 'Issue and print',
          text: `It goes to ${mailingAddress.replaceAll('\n', ', ')}. The code in any earlier letter stops working.`,
          title: `Issue a letter for ${email}?`,
        })}
    </div>
  );
}
