import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../rules/time.js';
import { giveSecondFactor } from './authenticator.js';
import { call } from './http.js';

async function post(url, json, token) {
  const { body, status } = await call(url, { json, token });
  assert.ok(status < 300, `${url} answered ${JSON.stringify(body)}`);
  return body;
}

/** Signs in over HTTP with the code that `mail` receives. Resolves to the token. */
export async function signIn(origin, mail, email) {
  const earlier = new Set(mail.messages);
  await post(`${origin}/auth/code`, { email });
  const { subject } = await mail.waitFor(
    email,
    (message) => !earlier.has(message) && /\b\d{6}\b/.test(message.subject),
  );
  const [code] = /\b\d{6}\b/.exec(subject);
  const { account, token } = await post(`${origin}/auth/verify`, {
    code,
    email,
  });
  if (account.reviewer) await giveSecondFactor(origin, token);
  return token;
}

/** Claims a permit as its holder. Resolves to the link. */
export const linkAsHolder = (origin, token, permitNumber) =>
  post(
    `${origin}/permit-links`,
    { displayName: 'Pat Holder', permitNumber, role: 'holder' },
    token,
  );

/** The fields of a valid breach of peace report, with a new id. */
export const newBreachReport = (permitNumber, changes) => ({
  description: 'Two patrons fought by the door until staff parted them.',
  id: randomUUID(),
  injuries: false,
  locationOnPremises: 'Front patio',
  occurredAt: new Date(Date.now() - HOUR_MS).toISOString(),
  permitNumber,
  personsInvolved: 2,
  policeCalled: false,
  ...changes,
});

/** The e-mails that `mail` has accepted about a report. */
export const confirmationsOf = (mail, refCode) =>
  mail.messages.filter(({ text }) => text.includes(refCode));
