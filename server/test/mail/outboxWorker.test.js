import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { eventually } from '../../../test/support/eventually.js';
import OutboxWorker from '../../platform/mail/OutboxWorker.js';
import {
  enqueue,
  hold,
  HOLD_MS,
  keepHolding,
  requeue,
} from '../../platform/mail/outbox.js';
import { onEachDatabase } from '../support/databases.js';

const MESSAGE = {
  html: '',
  recipient: 'a@people.example',
  subject: '',
  text: '',
};

onEachDatabase('a worker in the middle of a send', ({ newDatabase }) => {
  /** Each send waits until the test calls its entry in `sends` with a failure or none. */
  async function startSending(t, columns) {
    const { db } = await newDatabase();
    const id = await enqueue(db, MESSAGE, { keep: true });
    if (columns) await db.updateTable('outbox').set(columns).execute();
    const [errors, sends] = [[], []];
    const worker = new OutboxWorker({
      db,
      log: { error: ({ err }) => errors.push(err) },
      trySending: () => new Promise((resolve) => sends.push(resolve)),
    });
    worker.wake();
    t.after(() => {
      for (const finish of sends) finish();
      return worker.stop();
    });
    await eventually(() => sends.length > 0);
    const row = () => db.selectFrom('outbox').selectAll().executeTakeFirst();
    const untilSent = () =>
      eventually(async () => (await row()).state === 'sent');
    return { worker, db, errors, id, row, sends, untilSent };
  }

  it('keeps other nodes off the message for as long as the send takes', async (t) => {
    t.mock.timers.enable({ apis: ['Date', 'setInterval'], now: Date.now() });
    const { db, id, row } = await startSending(t);
    for (let step = 0; step < 6; step += 1) {
      const { holdEndsAt } = await row();
      t.mock.timers.tick(HOLD_MS / 2);
      await eventually(async () => (await row()).holdEndsAt > holdEndsAt);
      assert.equal(await hold(db, id), undefined);
    }
  });

  it('keeps its hold whole when an earlier renewal arrives late', async (t) => {
    const { db, id, row } = await startSending(t);
    const { holdEndsAt } = await row();
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() - HOLD_MS / 2 });
    await keepHolding(db, id);
    assert.equal((await row()).holdEndsAt, holdEndsAt);
  });

  it('does not send again what it could not record at once', async (t) => {
    const { worker, db, errors, sends, untilSent } = await startSending(t);
    await sql`alter table outbox rename to away`.execute(db);
    sends[0]();
    worker.wake();
    await eventually(() => errors.length > 0);
    await sql`alter table away rename to outbox`.execute(db);
    await untilSent();
    assert.equal(sends.length, 1);
  });

  it('honors a resend that comes during the last failing try', async (t) => {
    const { db, id, sends, untilSent } = await startSending(t, { failures: 5 });
    await requeue(db, id);
    sends[0]({ reason: 'down' });
    (await eventually(() => sends[1]))();
    await untilSent();
  });

  it('records the send before it stops', async (t) => {
    const { worker, row, sends } = await startSending(t);
    const stopped = worker.stop();
    sends[0]();
    await stopped;
    assert.equal((await row()).state, 'sent');
  });
});
