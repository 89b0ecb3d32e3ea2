import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { it } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { listen } from '../../../test/support/loopback.js';
import { startMailServer } from '../../../test/support/mailServer.js';
import { startServer } from '../../../test/support/server.js';
import { connect } from '../../platform/db/connect.js';
import { HOLD_MS } from '../../platform/mail/outbox.js';
import { DEMO_HOLDER_EMAIL, DEMO_PERMIT } from '../../sample/demo.js';
import { readSettings } from '../../platform/settings.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, atOnce, person, signInByMail } from '../support/people.js';

const allSent = (owner) =>
  eventually(async () =>
    (await owner.reports()).every(
      (one) => one.confirmationEmailState === 'sent',
    ),
  );

onEachDatabase('the outbox in real server processes', ({ newEnv }) => {
  async function start(t) {
    const mail = await startMailServer();
    const env = { ...(await newEnv()), SMTP_URL: mail.url };
    const server = await startServer(env);
    t.after(() => server.stop().then(mail.stop));
    const owner = await signInByMail(server.url, mail, DEMO_HOLDER_EMAIL);
    answered(await owner.claim(DEMO_PERMIT), 200);
    const copiesOf = ({ refCode }) =>
      mail.messages.filter(({ subject }) => subject.includes(refCode)).length;
    return { copiesOf, env, mail, owner, server };
  }

  it('sends a confirmation once after a kill between the commit and the send', async (t) => {
    const { copiesOf, env, mail, owner, server } = await start(t);
    const silent = net.createServer((socket) =>
      socket.on('error', () => {}).resume(),
    );
    t.after(() => silent.close());
    await server.restart({
      SMTP_URL: `smtp://127.0.0.1:${await listen(silent)}`,
    });

    const isSending = once(silent, 'connection');
    const receipt = answered(await owner.file(DEMO_PERMIT), 201);
    await isSending;
    await server.kill();

    // Sitting out the dead server's hold would only make this test slow.
    const db = await connect(readSettings(env));
    const { heldUntil } = await db
      .selectFrom('outbox')
      .selectAll()
      .executeTakeFirst();
    assert.ok(heldUntil <= new Date(Date.now() + HOLD_MS).toISOString());
    await db
      .updateTable('outbox')
      .set({ heldUntil: new Date(Date.now() + 1000).toISOString() })
      .execute();
    await db.destroy();

    await server.restart({ SMTP_URL: mail.url });
    await allSent(owner);
    assert.equal(copiesOf(receipt), 1);
  });

  it('sends each confirmation once when two servers share the database', async (t) => {
    const { copiesOf, env, mail, owner } = await start(t);
    const second = await startServer(env);
    t.after(second.stop);
    const phones = [owner, person(second.url, owner)];

    const file = (index) => phones[index % 2].file(DEMO_PERMIT);
    mail.refuse();
    const retried = await atOnce(8, file);
    await eventually(() => mail.refusals() >= 8);
    mail.accept();
    const replies = [...retried, ...(await atOnce(12, file))];
    await allSent(owner);
    assert.deepEqual(
      replies.map((reply) => copiesOf(answered(reply, 201))),
      Array(20).fill(1),
    );
  });
});
