import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, it } from 'node:test';
import { makePhoto } from '../../../test/support/photos.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

const RECIPIENT = 'The county attorney';

onEachDatabase('a release copy', ({ newApp }) => {
  const tools = useReviewing(newApp);
  const { agency, change, complain, post, read } = tools;
  let breach, complaint, original;
  const release = async (terms) =>
    post('/releases', {
      ids: [complaint.id, breach.id],
      recipient: RECIPIENT,
      ...terms,
    });
  const textOf = async (terms) =>
    JSON.stringify(answered(await release(terms), 200));
  const trail = async ({ id }) =>
    (await read(`/audit?subjectId=${id}&action=report_released`)).items;

  before(async () => {
    const photos = [await makePhoto()];
    complaint = await complain({
      ...NAMED,
      description: 'I am Rosa Witness, and I saw a roulette wheel.',
      lat: 30.123456,
      lon: -97.654321,
      photos,
    });
    breach = await tools.fileBreach(await agency.linkedHolder(), {
      witnesses: 'Walt Onlooker',
    });
    await tools.addTo(complaint, 'Rosa again: it is still there.', photos);
    await post(`${complaint.path}/notes`, { text: 'Sting on Friday' });
    await post(`${complaint.path}/messages`, { text: 'Which room?' });
    original = await complain();
    await change(complaint, {
      assignee: 'Vice squad',
      duplicateOf: original.id,
    });
  });

  it('has the reports and the correspondence, and nothing private', async () => {
    const stored = await read(`${complaint.path}?reporter=true`);
    const text = await textOf();
    assert.match(
      text,
      /roulette wheel.*still there.*Which room\?.*permitNumber/,
    );
    assert.doesNotMatch(
      text,
      /rosa|Ana Ruiz|Onlooker|Sting|Vice squad|123456|@|"photoIds":\["/i,
    );
    assert.ok(!text.includes(original.refCode));
    assert.deepEqual(await read(`${complaint.path}?reporter=true`), stored);
    for (const report of [complaint, breach]) {
      const [{ actor, detail }] = await trail(report);
      assert.equal(actor, agency.reviewer.email);
      assert.deepEqual(detail, {
        notes: false,
        photos: false,
        recipient: RECIPIENT,
        reporter: false,
      });
    }
  });

  it('has each of notes, reporters and photos only if it is chosen', async () => {
    const SIGNS = {
      notes: /Sting/,
      photos: /"photoIds":\["/,
      reporter: /Rosa Witness|Onlooker/,
    };
    for (const chosen of Object.keys(SIGNS)) {
      const text = await textOf({ [chosen]: true });
      for (const [name, sign] of Object.entries(SIGNS)) {
        assert.equal(
          sign.test(text),
          name === chosen,
          `${name} with ${chosen}`,
        );
      }
    }
  });

  it('is refused whole, and unrecorded, without a recipient or with a report that is not there', async () => {
    const { length } = await trail(complaint);
    answered(await release({ recipient: ' ' }), 400);
    answered(await release({ ids: [complaint.id, randomUUID()] }), 404);
    assert.equal((await trail(complaint)).length, length);
  });
});
