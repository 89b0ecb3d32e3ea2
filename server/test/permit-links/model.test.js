import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import LinkModel from '../support/LinkModel.js';
import { answered, newEmail } from '../support/people.js';

const PEOPLE = 4;
const PERMITS = 2;

// How often each act is drawn.
const WEIGHTS = {
  approve: 4,
  claim: 6,
  deleteAccount: 1,
  join: 5,
  recordDomain: 1,
  refuse: 1,
  regenerate: 1,
  remove: 4,
  reviewerApproves: 3,
  revoke: 2,
  sell: 1,
  withdraw: 2,
};

const CLAIMS = ['claim'];
const LINKED = ['holder', 'employee'];

const roleOf = ({ role, state }) => ({ linked: role, pending: 'claim' })[state];

const step = fc.record({
  act: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([act, n]) => Array(n).fill(act)),
  ),
  permit: fc.nat(PERMITS - 1),
  pick: fc.nat(99),
  who: fc.nat(PEOPLE - 1),
});

async function compare(model, { people, permits }) {
  for (const [who, person] of people.entries()) {
    const live = (await person.links())
      .filter(roleOf)
      .map((one) => [permits.indexOf(one.permitNumber), roleOf(one)]);
    const expected = model.links
      .filter((link) => link.who === who)
      .map(({ permit, role }) => [permit, role]);
    assert.deepEqual(live.sort(), expected.sort());
    const ids = (reports) => reports.map(({ id }) => id).sort();
    assert.deepEqual(ids(await person.reports()), ids(model.readableBy(who)));
  }
}

/** Does each act to the server and to the model. */
function actsOn(agency, model, scene) {
  const { domain, people, permits } = scene;
  const stored = async (link) =>
    (await people[link.who].links()).find(
      (one) =>
        one.permitNumber === permits[link.permit] && roleOf(one) === link.role,
    );
  /** Acts on one of the links in these roles. The model says whether it may. */
  const onLink = (name, roles, send) => async (s) => {
    const links = model.links.filter(({ role }) => roles.includes(role));
    const link = links[s.pick % links.length];
    if (!link || (name === 'remove' && link.who === s.who)) return;
    const reply = await send(
      people[s.who],
      await stored(link),
      people[link.who],
    );
    answered(reply, model[name](link, s.who) === false ? 403 : 200);
  };

  return {
    approve: onLink('approve', CLAIMS, (by, link) => by.approve(link)),
    async claim(s) {
      answered(await people[s.who].claim(permits[s.permit]), 200);
      model.claim(s.who, s.permit);
    },
    async deleteAccount({ who }) {
      answered(await people[who].request('DELETE', '/account'), 204);
      people[who] = await agency.signIn(people[who].email);
      model.deleteAccount(who);
    },
    async join(s) {
      const holder = model.find({ permit: s.permit, role: 'holder' });
      if (!holder) return;
      const { authCode } = await stored(holder);
      answered(await people[s.who].join(permits[s.permit], authCode), 200);
      model.join(s.who, s.permit);
    },
    async recordDomain() {
      answered(await agency.recordDomain(scene.id, domain), 200);
      model.domainIsUnused = true;
    },
    refuse: onLink('refuse', CLAIMS, (_, link) => agency.refuse(link)),
    async regenerate(s) {
      const reply = await people[s.who].post('/permit-links/regenerate', {
        permitNumber: permits[s.permit],
      });
      answered(reply, model.regenerate(s.who, s.permit) === false ? 403 : 200);
    },
    remove: onLink('remove', LINKED, (by, link) => by.remove(link)),
    reviewerApproves: onLink('reviewerApproves', CLAIMS, (_, link) =>
      agency.approve(link),
    ),
    revoke: onLink('revoke', LINKED, (_, link) => agency.revoke(link)),
    /** The buyer's id and name reach the file on two days, in either order. */
    async sell(s) {
      scene.id = `9${scene.id}`;
      const files = [{ master_file_id: scene.id }, { owner: `B${scene.id}` }];
      for (const change of s.pick % 2 ? files : files.toReversed()) {
        await compare(model, scene);
        await agency.licenses.change(permits, change);
      }
      model.sell();
    },
    withdraw: onLink('withdraw', [...CLAIMS, ...LINKED], (_, link, own) =>
      own.remove(link),
    ),
  };
}

onEachDatabase('random runs of links', ({ newApp }) => {
  const agency = useAgency(newApp);

  async function newScene() {
    const holder = await agency.licenses.addHolder(...Array(PERMITS).fill({}));
    await agency.recordDomain(holder.id, holder.domain);
    const people = [];
    for (let who = 0; who < PEOPLE; who += 1) {
      people.push(await agency.signIn(newEmail(holder.domain)));
    }
    return { ...holder, people };
  }

  async function run(steps) {
    const [model, scene] = [new LinkModel(), await newScene()];
    const acts = actsOn(agency, model, scene);
    for (const one of steps) {
      await acts[one.act](one);
      const { permit, who } = one;
      const reply = await scene.people[who].file(scene.permits[permit]);
      const mayFile = model.roleAt(who, permit);
      const { id } = answered(reply, mayFile ? 201 : 403);
      if (mayFile) model.reports.push({ id, permit, who });
      await compare(model, scene);
    }
  }

  it('let file and read exactly whom the model does', () =>
    fc.assert(
      // A permit takes 20 reports a day.
      fc.asyncProperty(fc.array(step, { maxLength: 20, minLength: 20 }), run),
      { endOnFailure: true, numRuns: 15, seed: 24 },
    ));
});
