import {
  answered,
  mailedCodes,
  signInByMail,
} from '../../../server/test/support/people.js';

const EMAILS = {
  approved: 'nora@people.example',
  awaitingLetter: 'wait@people.example',
  cook: 'cook@people.example',
  fired: 'fired@people.example',
  holdingLetter: 'post@people.example',
  impostor: 'impostor@people.example',
  owner: 'owner@zephyr.example',
  partner: 'partner@zephyr.example',
  provedByLetter: 'quill@people.example',
  reviewer: 'reviewer@agency.example',
  seller: 'gale@people.example',
  signedOut: 'gone@people.example',
};

const ok = async (reply) => answered(await reply, 200);

/** Signs everyone in, and makes a link in each state and with each proof. */
export async function linkPeople(url, mail) {
  const people = {};
  for (const [name, email] of Object.entries(EMAILS)) {
    people[name] = await signInByMail(url, mail, email);
  }
  const { cook, fired, owner, provedByLetter, reviewer } = people;
  const claim = (name, permit) =>
    ok(people[name].claim(permit, { displayName: `Pat ${name}` }));
  const decide = (action, { id }) =>
    ok(reviewer.post(`/admin/permit-links/${id}/${action}`));

  const domain = { domain: 'zephyr.example' };
  await ok(reviewer.request('PUT', '/admin/holders/800001/domain', domain));
  const first = await claim('owner', '700001');
  await claim('owner', '700002');
  await ok(cook.join('700001', first.authCode, { displayName: 'Sam Cook' }));
  const hired = fired.join('700001', first.authCode, { displayName: 'Lee' });
  const { authCode } = await ok(owner.remove(await ok(hired)));

  const letter = await decide(
    'letter',
    await claim('provedByLetter', '700003'),
  );
  await ok(provedByLetter.confirm('700003', letter.code));
  const { code } = await decide(
    'letter',
    await claim('holdingLetter', '700003'),
  );
  await claim('awaitingLetter', '700002');
  await decide('approve', await claim('approved', '700006'));
  await decide('approve', await claim('seller', '700005'));
  await decide('revoke', await claim('impostor', '700001'));
  answered(await people.signedOut.post('/auth/sign-out', {}), 204);

  /** A sign-in that is half done. */
  async function startSignIn() {
    const email = 'late@people.example';
    return { code: (await mailedCodes(url, mail, email)).code, email };
  }
  return { authCode, letterCode: code, people, startSignIn };
}
