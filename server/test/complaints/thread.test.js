import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import sharp from 'sharp';
import {
  ADDITIONS_PER_REPORT_PER_DAY,
  formatFollowUpKey,
  MAX_ADDITIONS_PER_REPORT,
  newFollowUpKey,
  newRefCode,
} from '../../../rules/followUp.js';
import { DAY_MS, texasDay } from '../../../rules/time.js';
import { makePhoto } from '../../../test/support/photos.js';
import { purgeReports } from '../../review/purge/purge.js';
import { findComplaint } from '../../reports/complaints/queries.js';
import { useAgency } from '../support/agency.js';
import { assertInvalid } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';
import { everyRow, fileWithKey } from '../support/followUps.js';
import { answered, atOnce, tally } from '../support/people.js';

onEachDatabase('coming back to a complaint', ({ newApp }) => {
  const agency = useAgency(newApp, { env: { RATE_LIMIT_PER_MINUTE: '' } });

  it("gives the agency's words, and never the reporter's", async () => {
    const report = await fileWithKey(agency);
    await report.ask('Which night was it?');
    answered(await report.add({ text: 'It was on Friday.' }), 201);
    const typed = ` ${formatFollowUpKey(report.followUpKey).toLowerCase()}\u200b`;
    const { messages } = answered(
      await report.read({ followUpKey: typed }),
      200,
    );
    assert.deepEqual(
      messages.map(({ at, ...rest }) => rest),
      [{ from: 'agency', text: 'Which night was it?' }, { from: 'reporter' }],
    );
    assert.match(messages[1].at, /:00:00\.000Z$/);
  });

  it('shows spam only as closed, and an addition reopens a report', async () => {
    const stateOf = async (report) => {
      const { outcome, status } = answered(await report.read(), 200);
      return [status, outcome];
    };
    const [real, spam] = await atOnce(2, () => fileWithKey(agency));
    await real.close('action_taken');
    await spam.close('spam');
    assert.deepEqual(await stateOf(real), ['closed', 'action_taken']);
    assert.deepEqual(await stateOf(spam), ['closed', null]);
    answered(await real.add({ text: 'It happened again.' }), 201);
    assert.deepEqual(await stateOf(real), ['received', null]);
  });

  it('keeps neither the key nor a record of reading', async () => {
    const report = await fileWithKey(agency);
    const mine = async () =>
      JSON.stringify({ ...(await everyRow(agency.db)), cases: undefined });
    const before = await mine();
    answered(await report.read(), 200);
    assert.equal(await mine(), before);
    assert.ok(!(before + agency.app.logText()).includes(report.followUpKey));
    const seen = await agency.reviewer.get(`/admin/complaints/${report.id}`);
    assert.doesNotMatch(JSON.stringify(answered(seen, 200)), /followUp/);
  });

  it('stores an addition once, with its photos cleaned', async () => {
    const report = await fileWithKey(agency);
    const addition = { id: randomUUID(), photos: [await makePhoto()] };
    assert.ok((await sharp(addition.photos[0]).metadata()).exif);
    assert.deepEqual(tally(await atOnce(6, () => report.add(addition))), {
      200: 5,
      201: 1,
    });
    answered(await report.add({ ...addition, text: 'And more.' }), 422);

    const [photo, ...others] = (await agency.rows('photos')).filter(
      ({ complaintId }) => complaintId === report.id,
    );
    assert.deepEqual(others, []);
    assert.equal((await sharp(photo.jpeg).metadata()).exif, undefined);
    assert.deepEqual((await findComplaint(agency.db, report.id)).photoIds, []);
  });

  it('names what is wrong with an addition', async () => {
    const { add } = await fileWithKey(agency);
    const photos = Array(4).fill(await makePhoto());
    assertInvalid(await add({ text: ' ' }), 'text');
    assertInvalid(await add({ text: 'x'.repeat(2001) }), 'text');
    assertInvalid(await add({ photos }), 'photos');
    assertInvalid(await add({ followUpKey: '', text: 'Hi' }), 'followUpKey');
  });

  it('limits additions, but always takes the answer to a question', async () => {
    const report = await fileWithKey(agency);
    const add = () => report.add({ text: 'One more thing.' });
    const perDay = ADDITIONS_PER_REPORT_PER_DAY;
    assert.deepEqual(tally(await atOnce(perDay + 2, add)), {
      201: perDay,
      429: 2,
    });
    for (let sent = perDay; sent < MAX_ADDITIONS_PER_REPORT; sent += perDay) {
      await agency.db.deleteFrom('counters').execute();
      assert.deepEqual(tally(await atOnce(perDay, add)), { 201: perDay });
    }
    await agency.db.deleteFrom('counters').execute();
    assert.match(answered(await add(), 429).title, /File a new report/);
    await report.ask('Who was there?');
    assert.deepEqual(tally(await atOnce(2, add)), { 201: 1, 429: 1 });
  });

  it('tells only the statuses that a report has had', async () => {
    const [direct, worked] = await atOnce(2, () => fileWithKey(agency));
    await agency.reviewer.request('PATCH', `/admin/complaints/${worked.id}`, {
      status: 'under_review',
    });
    const statuses = [];
    for (const report of [direct, worked]) {
      await report.close('referred');
      statuses.push(answered(await report.read(), 200).statuses);
    }
    assert.deepEqual(statuses, [
      ['submitted', 'closed'],
      ['submitted', 'under_review', 'closed'],
    ]);
  });

  it('opens to a key that was copied by hand, and shows it to no reviewer', async () => {
    const followUpKey = 'V0V1ABCDEFGHJKMN';
    const byHand = 'uOuI-abcd efgh\u2013jkmn.';
    const report = await fileWithKey(agency, {
      description: `They served two teenagers. My key: ${followUpKey}`,
      followUpKey,
    });
    answered(
      await report.add({ followUpKey: byHand, text: `Key ${byHand} Hi` }),
      201,
    );
    const path = `/admin/complaints/${report.id}`;
    const seen = await Promise.all(
      [path, `${path}/history`].map((url) => agency.reviewer.get(url)),
    );
    const text = JSON.stringify(seen.map(({ body }) => body));
    assert.doesNotMatch(text, /abcd|jkmn/i);
    assert.match(text, /My key: \[follow-up key\].*Key \[follow-up key\]\. Hi/);
  });

  it("hides another report's key too, and leaves what only looks like one", async () => {
    const evidence =
      'Card 4111-1111-1111-1111, plate KXT-4821, VIN 1HGCM82633A004352, user barfly2024austin, responsibilities, order 550e8400-e29b-41d4-a716-446655440000.';
    const report = await fileWithKey(agency, {
      description: `See my report, key P824-S0B1-169G-MGRP. ${evidence}`,
    });
    answered(await report.add({ text: 'Or (dvp7c25kpaak9yy3).' }), 201);
    const path = `/admin/complaints/${report.id}`;
    const { body } = await agency.reviewer.get(path);
    assert.equal(
      body.description,
      `See my report, key [follow-up key]. ${evidence}`,
    );
    const history = await agency.reviewer.get(`${path}/history`);
    assert.match(JSON.stringify(history.body), /Or \(\[follow-up key\]\)\./);
  });

  it("hides another report's key that is quoted with its code, however it is spelled", async () => {
    const { refCode } = await fileWithKey(agency, {
      followUpKey: 'ABCDEFGHJKMNPQV1',
    });
    const quoting = (key) =>
      `See ${refCode.toLowerCase()}, key ${key}. They took F150 with AR15 guns.`;
    const report = await fileWithKey(agency, {
      description: quoting('abcd efgh jkmn pqul'),
    });
    answered(await report.add({ text: quoting('ABCDEFGHJKMNPQV1') }), 201);
    const { body } = await agency.reviewer.get(
      `/admin/complaints/${report.id}`,
    );
    assert.deepEqual(
      [body.description, body.additions[0].text],
      [quoting('[follow-up key]'), quoting('[follow-up key]')],
    );
  });

  it('reads several reports at once, and leaves wrong pairs out', async () => {
    const [asked, other] = await atOnce(2, () =>
      fileWithKey(agency, { followUpKey: 'A'.repeat(16) }),
    );
    await asked.ask('Which night was it?');
    const reports = [
      { followUpKey: newFollowUpKey(), refCode: other.refCode },
      { followUpKey: 'A'.repeat(16), refCode: asked.refCode },
    ];
    const { items } = answered(
      await agency.nobody.post('/complaints/threads', { reports }),
      200,
    );
    assert.deepEqual(
      items.map(({ messages, refCode }) => [refCode, messages[0].text]),
      [[asked.refCode, 'Which night was it?']],
    );
  });

  it('says that a purged report was erased, and tells its outcome only to its key', async () => {
    const [report, older] = await atOnce(2, () => fileWithKey(agency));
    for (const { close } of [report, older]) await close('action_taken');
    await purgeReports(agency.app, texasDay(Date.now() + DAY_MS));
    assert.equal(answered(await report.read(), 410).outcome, 'action_taken');
    answered(await report.add({ text: 'It happened again.' }), 410);
    answered(await report.read({ followUpKey: newFollowUpKey() }), 404);

    await agency.db
      .deleteFrom('erasedComplaints')
      .where('refCode', '=', older.refCode)
      .execute();
    assert.equal(answered(await older.read(), 410).outcome, null);
  });

  it('answers every wrong pair alike, and stops a guesser', async () => {
    const report = await fileWithKey(agency);
    const keyless = await fileWithKey(agency, { followUpKey: undefined });
    const guess = () => report.read({ followUpKey: newFollowUpKey() });
    const refusal = answered(await guess(), 404);
    for (const reply of [
      await keyless.read(),
      await report.read({ refCode: newRefCode() }),
      await report.add({ followUpKey: newFollowUpKey(), text: 'Hi' }),
    ]) {
      assert.deepEqual(answered(reply, 404), refusal);
    }
    assert.deepEqual(tally(await atOnce(40, () => report.read())), { 200: 40 });
    assert.ok(tally(await atOnce(40, guess))[429] > 0);
    answered(await report.read(), 429);
  });
});
