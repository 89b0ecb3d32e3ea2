import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { it } from 'node:test';
import { listen } from '../../../test/support/loopback.js';
import { connect } from '../../platform/db/connect.js';
import { HOLD_MS } from '../../platform/mail/outbox.js';
import { readSettings } from '../../platform/settings.js';
import { DEMO_PERMIT } from '../../sample/demo.js';
import { onEachDatabase } from '../support/databases.js';
import { allSent, startMailingServer } from '../support/mailingServer.js';
import { answered } from '../support/people.js';

onEachDatabase('the outbox of a server that is killed', ({ newEnv }) => {
  it('sends a confirmation once after a kill between the commit and the send', async (t) => {
    const { copiesOf, env, mail, owner, server } = await startMailingServer(
      t,
      newEnv,
    );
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
    const { holdEndsAt } = await db
      .selectFrom('outbox')
      .selectAll()
      .executeTakeFirst();
    assert.ok(holdEndsAt <= new Date(Date.now() + HOLD_MS).toISOString());
    await db
      .updateTable('outbox')
      .set({ holdEndsAt: new Date(Date.now() + 1000).toISOString() })
      .execute();
    await db.destroy();

    await server.restart({ SMTP_URL: mail.url });
    await allSent(owner);
    assert.equal(copiesOf(receipt), 1);
  });
});
