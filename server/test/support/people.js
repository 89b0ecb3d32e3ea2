import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { call } from '../../../test/support/http.js';
import {
  newBreachReport,
  signIn,
} from '../../../test/support/permitHolders.js';

/** Asserts a reply's status, and its problem's code if given. Gives the body. */
export function answered(reply, status, code) {
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  if (code) assert.equal(reply.body.code, code);
  if (status === 429) assert.ok(reply.headers.get('retry-after') >= 1);
  return reply.body;
}

/** How many replies had each status, as `{ 403: 5, 429: 15 }`. */
export function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const atOnce = (count, act) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

export const newEmail = (domain = 'people.example') =>
  `p${randomUUID().slice(0, 8)}@${domain}`;

/** Someone who calls the API at `url`, with a token or without. */
export function person(url, { email, token } = {}) {
  const request = (method, path, json, headers) =>
    call(url + path, { headers, json, method, token });
  const get = (path) => request('GET', path);
  const post = (path, json) => request('POST', path, json);
  const items = async (path) => answered(await get(path), 200).items;

  return {
    approve: ({ id }) => post(`/permit-links/${id}/approve`),
    claimAll: (permitNumber) => post('/permit-links/all', { permitNumber }),
    claim: (permitNumber, more) =>
      post('/permit-links', { permitNumber, role: 'holder', ...more }),
    confirm: (permitNumber, code) =>
      post('/permit-links/confirm', { code, permitNumber }),
    email,
    file: (permitNumber, changes) =>
      post('/breach-reports', newBreachReport(permitNumber, changes)),
    get,
    join: (permitNumber, authCode, more) =>
      post('/permit-links', {
        authCode,
        permitNumber,
        role: 'employee',
        ...more,
      }),
    linkTo: async (number) =>
      (await items('/permit-links')).findLast(
        ({ permitNumber }) => permitNumber === number,
      ),
    links: () => items('/permit-links'),
    post,
    refuse: ({ id }) => post(`/permit-links/${id}/refuse`),
    remove: ({ id }) => request('DELETE', `/permit-links/${id}`),
    reports: () => items('/breach-reports'),
    request,
    token,
  };
}

/** Asks for a sign-in e-mail, and reads `{ code, longCode, message }` from it. */
export async function mailedCodes(url, mail, email) {
  answered(await person(url).post('/auth/code', { email }), 202);
  const message = await mail.waitFor(email, ({ subject }) =>
    subject.includes('sign-in code'),
  );
  const [code] = /\d{6}/.exec(message.subject);
  const [longCode] = /\d{5}-\d{5}-\d{5}/.exec(message.text);
  return { code, longCode, message };
}

export const signInByMail = async (url, mail, email) =>
  person(url, { email, token: await signIn(url, mail, email) });
