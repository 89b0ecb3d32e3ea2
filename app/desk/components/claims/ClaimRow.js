import { displayNames } from '../../../../rules/licensedNames.js';
import { formatDay, joined, useStores } from '../../../src/shared.js';
import { FormButton } from '../../common/FormDialog.js';
import { inWords } from '../../labels.js';
import { hrefOf } from '../../stores/RouteStore.js';
import DomainButton from './DomainButton.js';

function statusOf({ letter, letterIssuedAt, proof, revokedFor, state }) {
  if (state === 'revoked')
    return ['Revoked', revokedFor && inWords(revokedFor)];
  if (state === 'linked')
    return ['Linked', proof && `Proof: ${inWords(proof)}`];
  const issued = letterIssuedAt && `Last issued ${formatDay(letterIssuedAt)}`;
  const titles = {
    due: 'Letter waiting',
    expired: 'Letter ran out',
    issued: 'Letter issued',
    no_address: 'No letter possible',
  };
  return [titles[letter], issued];
}

function ClaimActions({ business, claim }) {
  const { claims } = useStores();
  const { email, id, mailingAddress, permitNumber, state } = claim;
  const permit = `permit ${permitNumber} (${business.tradeName})`;
  const isPending = state === 'pending';

  const action = (verb, form) => (
    <FormButton
      form={{
        send: () => claims.decide(claim, verb.toLowerCase()),
        submitTitle: verb,
        title: `${verb} ${email}?`,
        ...form,
      }}
      label={`${verb}: ${email}`}
    >
      {verb}
    </FormButton>
  );

  return (
    <div className="line">
      {isPending &&
        action('Approve', {
          text: `This links them as the holder of ${permit}, with no letter. Only the e-mail address is proved, so check who they are first.`,
        })}
      {isPending &&
        action('Refuse', {
          look: 'danger',
          text: `They are told by e-mail, and any letter for ${permit} stops working. Their other claims on this holder end too.`,
        })}
      {state === 'linked' &&
        action('Revoke', {
          look: 'danger',
          text: `They can no longer file for ${permit}, or for this holder’s others. Revoking a holder also revokes everyone who linked later, except those linked by a letter or a reviewer.`,
        })}
      <DomainButton holder={{ ...claim, ownerName: business.ownerName }} />
      {isPending &&
        mailingAddress &&
        action('Letter', {
          send: () => claims.writeLetters([id]),
          submitTitle: 'Print',
          text: `It goes to ${mailingAddress.replaceAll('\n', ', ')}. The code in any earlier letter stops working.`,
          title: `Print a letter for ${email}?`,
        })}
    </div>
  );
}

export default function ClaimRow({ claim }) {
  const business = displayNames(claim.business);
  const { displayName, holderDomain, permitStatus } = claim;
  const [status, detail] = statusOf(claim);
  return (
    <tr>
      <td>
        <strong>{claim.email}</strong>
        <small>
          {joined(
            [
              displayName && `“${displayName}”`,
              `as ${claim.role}, ${formatDay(claim.requestedAt)}`,
            ],
            ' ',
          )}
        </small>
        {claim.revokedBefore && claim.state !== 'revoked' && (
          <span className="mark warning">Unlinked from this holder before</span>
        )}
      </td>
      <td>
        <a href={hrefOf('businesses', business.id)}>{business.tradeName}</a>
        <small>
          {joined(
            [
              claim.permitNumber,
              permitStatus !== 'active' && inWords(permitStatus),
              business.ownerName,
              holderDomain && `Domain ${holderDomain}`,
            ],
            ' · ',
          )}
        </small>
      </td>
      <td className="user-text">{claim.mailingAddress ?? 'None on file'}</td>
      <td>
        <span>{status}</span>
        <small>{detail}</small>
      </td>
      <td>
        <ClaimActions business={business} claim={claim} />
      </td>
    </tr>
  );
}
