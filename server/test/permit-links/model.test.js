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
  join: 5,
  newId: 1,
  newOwner: 1,
  recordDomain: 1,
  refuse: 1,
  regenerate: 1,
  remove: 4,
  reviewerApproves: 3,
  revoke: 2,
  withdraw: 2,
};

const step = fc.record({
  act: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([act, n]) => Array(n).fill(act)),
  ),
  permit: fc.nat(PERMITS - 1),
  pick: fc.nat(99),
  who: fc.nat(PEOPLE - 1),
});

/** Does each act to the server and to the model. */
function actsOn(agency, model, { domain, id, people, permits }) {
  const idOf = async (link) =>
    (await people[link.who].links()).find(
      ({ permitNumber, role }) =>
        permitNumber === permits[link.permit] && role === link.role,
    );
  /** Acts on one of the links in this state. The model says whether it may. */
  const onLink = (name, state, send) => async (s) => {
    const links = model.links.filter((link) => link.state === state);
    const link = links[s.pick % links.length];
    if (!link || (name === 'remove' && link.who === s.who)) return;
    const reply = await send(people[s.who], await idOf(link), people[link.who]);
    answered(reply, model[name](link, s.who) === false ? 403 : 200);
  };
  const changeFile = (column, field, values) => async (s) => {
    const value = values[s.pick % 2];
    await agency.licenses.change(permits[s.permit], { [column]: value });
    model.changeFile(s.permit, { [field]: value });
  };

  return {
    approve: onLink('approve', 'pending', (by, link) => by.approve(link)),
    async claim(s) {
      answered(await people[s.who].claim(permits[s.permit]), 200);
      model.claim(s.who, s.permit);
    },
    async join(s) {
      const [holder] = model.holders(s.permit);
      if (!holder) return;
      const { authCode } = await idOf(holder);
      answered(await people[s.who].join(permits[s.permit], authCode), 200);
      model.join(s.who, s.permit);
    },
    newId: changeFile('master_file_id', 'id', [`9${id}`, id]),
    newOwner: changeFile('owner', 'name', ['Buyer Inc', 'Blue Heron LLC']),
    async recordDomain() {
      const isKnown = model.file.some((row) => row.id === id);
      answered(await agency.recordDomain(id, domain), isKnown ? 200 : 404);
      model.domainIsUnused ||= isKnown;
    },
    refuse: onLink('refuse', 'pending', (_, link) => agency.refuse(link)),
    async regenerate(s) {
      const reply = await people[s.who].post('/permit-links/regenerate', {
        permitNumber: permits[s.permit],
      });
      answered(reply, model.regenerate(s.who, s.permit) === false ? 403 : 200);
    },
    remove: onLink('remove', 'linked', (by, link) => by.remove(link)),
    reviewerApproves: onLink('reviewerApproves', 'pending', (_, link) =>
      agency.approve(link),
    ),
    revoke: onLink('revoke', 'linked', (_, link) => agency.revoke(link)),
    withdraw: onLink('withdraw', 'linked', (_, link, own) => own.remove(link)),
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
    const row = { id: holder.id, name: 'Blue Heron LLC' };
    const model = new LinkModel(holder.permits.map(() => row));
    return { model, scene: { ...holder, people } };
  }

  async function compare(model, { people, permits }) {
    for (const [who, person] of people.entries()) {
      const live = (await person.links())
        .filter(({ state }) => state !== 'revoked')
        .map((one) => [permits.indexOf(one.permitNumber), one.role, one.state]);
      const expected = model.links
        .filter((link) => link.who === who)
        .map(({ permit, role, state }) => [permit, role, state]);
      assert.deepEqual(live.sort(), expected.sort());
      const read = (await person.reports()).map(({ id }) => id);
      assert.deepEqual(read.sort(), model.readableBy(who).sort());
    }
  }

  async function run(steps) {
    const { model, scene } = await newScene();
    const acts = actsOn(agency, model, scene);
    for (const one of steps) {
      await acts[one.act](one);
      const reply = await scene.people[one.who].file(scene.permits[one.permit]);
      const mayFile = model.fileReport(one.who, one.permit, reply.body.id);
      answered(reply, mayFile ? 201 : 403);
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
