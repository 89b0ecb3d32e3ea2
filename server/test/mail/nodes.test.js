import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { startServer } from '../../../test/support/server.js';
import { DEMO_PERMIT } from '../../sample/demo.js';
import { onEachDatabase } from '../support/databases.js';
import { allSent, startMailingServer } from '../support/mailingServer.js';
import { answered, atOnce, person } from '../support/people.js';

onEachDatabase('the outbox in real server processes', ({ newEnv }) => {
  it('sends each confirmation once when two servers share the database', async (t) => {
    const { copiesOf, env, mail, owner } = await startMailingServer(t, newEnv);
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
