import {
  answered,
  mailedCodes,
  signInByMail,
} from '../../../server/test/support/people.js';

const EMAILS = {
  approved: 'nora@people.example',
  awaitingHolder: 'wait@people.example',
  cook: 'cook@people.example',
  fired: 'fired@people.example',
  holdingLetter: 'post@people.example',
  impostor: 'impostor@people.example',
  owner: 'owner@zephyr.example',
  partner: 'partner@zephyr.example',
  provedByLetter: 'quill@people.example',
  refused: 'refused@people.example',
  reviewer: 'reviewer@agency.example',
  seller: 'gale@people.example',
  signedOut: 'gone@people.example',
  third: 'third@people.example',
  withdrawn: 'withdrawn@people.example',
};

export const ok = async (reply, status = 200) => answered(await reply, status);

/** Signs everyone in, and makes a link in each state and with each proof. */
export async function linkPeople(url, mail) {
  const people = {};
  for (const [name, email] of Object.entries(EMAILS)) {
    people[name] = await signInByMail(url, mail, email);
  }
  const { cook, fired, owner, partner, provedByLetter, reviewer } = people;
  const claim = (name, permit) =>
    ok(people[name].claim(permit, { displayName: `Pat ${name}` }));
  const decide = (action, { id }) =>
    ok(reviewer.post(`/admin/permit-links/${id}/${action}`));

  const domain = { domain: 'zephyr.example' };
  await ok(reviewer.request('PUT', '/admin/holders/800001/domain', domain));
  const first = await claim('owner', '700001');
  await ok(owner.claimAll('700001'));
  await ok(cook.join('700001', first.authCode, { displayName: 'Sam Cook' }));
  const hired = fired.join('700001', first.authCode, { displayName: 'Lee' });
  await ok(owner.remove(await ok(hired)));

  // A chain: the owner approves the partner, who approves a third holder.
  await ok(owner.approve(await claim('partner', '700001')));
  await ok(partner.approve(await claim('third', '700001')));
  await ok(people.third.claimAll('700001'));
  await ok(owner.remove(await claim('refused', '700001')));
  await ok(people.withdrawn.remove(await claim('withdrawn', '700001')));
  await claim('awaitingHolder', '700002');

  const letter = await decide(
    'letter',
    await claim('provedByLetter', '700003'),
  );
  await ok(provedByLetter.confirm('700003', letter.code));
  const { code } = await decide(
    'letter',
    await claim('holdingLetter', '700003'),
  );
  await decide('approve', await claim('approved', '700006'));
  await decide('approve', await claim('seller', '700005'));
  const impostors = await claim('impostor', '700001');
  await decide('approve', impostors);
  await decide('revoke', impostors);
  await ok(people.signedOut.post('/auth/sign-out', {}), 204);

  /** A sign-in that is half done. */
  async function startSignIn() {
    const email = 'late@people.example';
    return { code: (await mailedCodes(url, mail, email)).code, email };
  }
  const { authCode } = await owner.linkTo('700001');
  return { authCode, letterCode: code, people, startSignIn };
}
