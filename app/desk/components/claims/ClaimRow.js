import { displayNames } from '../../../../rules/licensedNames.js';
import { formatDay, joined } from '../../../src/shared.js';
import { hrefOf } from '../../stores/RouteStore.js';
import { inWords } from '../../labels.js';
import ClaimActions from './ClaimActions.js';

function standingOf({ letter, letterIssuedAt, proof, revokedFor, state }) {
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

export default function ClaimRow({ claim }) {
  const business = displayNames(claim.business);
  const { displayName, holderDomain, permitStatus } = claim;
  const [standing, detail] = standingOf(claim);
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
        {claim.revokedBefore && (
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
        {standing}
        <small>{detail}</small>
      </td>
      <td>
        <ClaimActions claim={claim} />
      </td>
    </tr>
  );
}
