import assert from 'node:assert/strict';
import { it, mock } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { onEachDatabase } from '../../server/test/support/databases.js';
import { answered } from '../../server/test/support/people.js';
import { eventually } from '../support/eventually.js';
import { sendComplaint } from '../support/http.js';
import { facts, readFixture } from './support/fixtures.js';
import { useUpgraded } from './support/useUpgraded.js';
import { within } from './support/within.js';

const RECORD = /^\/admin\/(complaints|breach-reports)\/[\w-]+$/;

const rowsOf = (wanted) =>
  readFixture('database').flatMap(([table, row]) =>
    table === wanted ? [row] : [],
  );

const cutTo = (ms, time) =>
  new Date(Date.parse(time) - (Date.parse(time) % ms)).toISOString();

/** An earlier reply, less the times that could give a reporter away. */
function blurred({ path, reply }) {
  const step = path === '/account' ? DAY_MS : reply.anonymous && HOUR_MS;
  return step ? { ...reply, createdAt: cutTo(step, reply.createdAt) } : reply;
}

/** Holders can resend now, and their further permits date from the first. */
function asToday(name, value) {
  if (name === 'canResend') return true;
  if (value?.role !== 'holder') return value;
  const { linkedAt, proof, ...link } = value;
  return proof === undefined || proof === 'other_permit'
    ? link
    : { ...link, proof };
}

onEachDatabase('the database that 0.1.0 made', (tools) => {
  const scene = useUpgraded(tools);

  it('answers all that it answered before', async () => {
    const [now, before] = [{}, {}];
    // The audit record comes last, and is read first, since reading adds to it.
    for (const shown of readFixture('shown', asToday).reverse()) {
      const { as, path } = shown;
      const query = RECORD.test(path) ? '?reporter=true' : '';
      const reply = answered(await scene.people[as].get(path + query), 200);
      now[`${as} ${path}`] = within(shown.reply, reply);
      before[`${as} ${path}`] = blurred(shown);
    }
    assert.deepEqual(now, before);
    answered(await scene.people.signedOut.get('/account'), 401);
  });

  it('serves each photo byte for byte', async () => {
    const headers = { authorization: `Bearer ${facts.tokens.reviewer}` };
    for (const { id, jpeg } of rowsOf('photos')) {
      const reply = await fetch(`${scene.url}/admin/photos/${id}`, { headers });
      const bytes = Buffer.from(await reply.arrayBuffer());
      assert.equal(bytes.toString('base64'), jpeg.base64);
    }
  });

  it('knows each report when it is sent again, and refuses another under its id', async () => {
    const photos = [Buffer.from(facts.upload, 'base64')];
    const send = (as, fields) =>
      as
        ? scene.people[as].post('/breach-reports', fields)
        : sendComplaint(scene.url, { ...fields, photos });
    const description = 'Something else happened altogether.';
    for (const sent of [...facts.complaints, ...facts.breachReports]) {
      const { as, fields, refCode } = sent;
      assert.equal(answered(await send(as, fields), 200).refCode, refCode);
      const other = await send(as, { ...fields, description });
      assert.equal(answered(other, 422).refCode, refCode);
    }
    const all = answered(
      await scene.people.reviewer.get('/admin/reports'),
      200,
    );
    assert.equal(
      all.total,
      rowsOf('complaints').length + rowsOf('breach_reports').length,
    );
  });

  it('sends the mail that was pending or had failed, and no other', async () => {
    const owed = rowsOf('outbox').filter(({ state }) => state !== 'sent');
    assert.deepEqual(
      new Set(owed.map(({ state }) => state)),
      new Set(['failed', 'pending']),
    );
    const { db } = scene.app;
    const unsent = db
      .selectFrom('outbox')
      .select('id')
      .where('delivered', '=', 0);
    scene.mail.accept();
    await eventually(async () => {
      mock.timers.tick(1000);
      return !(await unsent.executeTakeFirst());
    });
    const toPeople = scene.mail.messages.filter(
      ({ recipients }) => recipients[0] !== 'reviewer@agency.example',
    );
    assert.deepEqual(
      toPeople
        .map(({ recipients, subject }) => [recipients[0], subject])
        .sort(),
      owed.map(({ recipient, subject }) => [recipient, subject]).sort(),
    );
  });
});
