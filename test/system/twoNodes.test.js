import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
} from '../../server/sample/demo.js';
import { newComplaint } from '../support/complaints.js';
import { eventually } from '../support/eventually.js';
import { call, sendComplaint } from '../support/http.js';
import { startMailServer } from '../support/mailServer.js';
import {
  confirmationsOf,
  linkAsHolder,
  newBreachReport,
  signIn,
} from '../support/permitHolders.js';
import { skipPostgres, startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';
import { smallLicenseFile } from '../support/smallLicenseFile.js';

const withStatus = (replies, status) =>
  replies.filter((reply) => reply.status === status);

describe('two nodes on one PostgreSQL', { skip: skipPostgres }, () => {
  let mail, nodes, postgres, token;

  before(async () => {
    [mail, postgres] = await Promise.all([startMailServer(), startPostgres()]);
    const env = {
      DATABASE_URL: await postgres.newDatabase(),
      SMTP_URL: mail.url,
    };
    nodes = await Promise.all([startServer(env), startServer(env)]);
    token = await signIn(nodes[0].url, mail, DEMO_HOLDER_EMAIL);
    await linkAsHolder(nodes[0].url, token, DEMO_PERMIT);
    await linkAsHolder(nodes[1].url, token, DEMO_SECOND_PERMIT);
  });

  after(async () => {
    await Promise.all(nodes?.map((node) => node.stop()) ?? []);
    await Promise.all([mail.stop(), postgres.stop()]);
  });

  /** Makes `count` requests at once, to each node in turn. */
  const spread = (count, request) =>
    Promise.all(
      Array.from({ length: count }, (_, turn) => request(nodes[turn % 2].url)),
    );
  const sendBreach = (url, json) =>
    call(`${url}/breach-reports`, { json, token });
  const allConfirmed = (url) =>
    eventually(async () => {
      const { body } = await call(`${url}/breach-reports`, { token });
      return body.items.every((item) => item.confirmationEmailState === 'sent');
    }, 'every confirmation');

  it("share a device's limit exactly", async () => {
    const replies = await spread(30, (url) =>
      sendComplaint(url, newComplaint(), { device: 'one phone' }),
    );
    assert.equal(withStatus(replies, 201).length, 10);
    assert.equal(withStatus(replies, 429).length, 20);
  });

  it("share a permit's limit exactly, and send each e-mail once", async () => {
    const replies = await spread(30, (url) =>
      sendBreach(url, newBreachReport(DEMO_PERMIT)),
    );
    assert.equal(withStatus(replies, 201).length, 20);
    assert.equal(withStatus(replies, 429).length, 10);
    await allConfirmed(nodes[1].url);
    for (const { body } of withStatus(replies, 201)) {
      assert.equal(confirmationsOf(mail, body.refCode).length, 1);
    }
  });

  it("share an account's limit of guesses exactly", async () => {
    const guesser = await signIn(nodes[1].url, mail, 'guesser@example.com');
    const json = { authCode: '!', permitNumber: DEMO_PERMIT, role: 'employee' };
    const replies = await spread(12, (url) =>
      call(`${url}/permit-links`, { json, token: guesser }),
    );
    assert.equal(withStatus(replies, 403).length, 5);
    assert.equal(withStatus(replies, 429).length, 7);
  });

  it('recognize a repeat that was first sent to the other', async () => {
    const complaint = newComplaint();
    const report = newBreachReport(DEMO_SECOND_PERMIT);
    for (const replies of [
      await spread(6, (url) => sendComplaint(url, complaint)),
      await spread(6, (url) => sendBreach(url, report)),
    ]) {
      assert.equal(withStatus(replies, 201).length, 1);
      assert.equal(withStatus(replies, 200).length, 5);
      assert.equal(new Set(replies.map(({ body }) => body.refCode)).size, 1);
    }
  });

  it('lose nothing when one is killed', async () => {
    const [victim, survivor] = nodes;
    await allConfirmed(victim.url);
    mail.refuse();
    const complaint = newComplaint();
    const filed = await sendComplaint(victim.url, complaint);
    const breach = newBreachReport(DEMO_SECOND_PERMIT);
    const { refCode } = (await sendBreach(victim.url, breach)).body;
    await victim.kill();
    mail.accept();

    const again = await sendComplaint(survivor.url, complaint);
    assert.deepEqual([again.status, again.body], [200, filed.body]);
    await allConfirmed(survivor.url);
    assert.equal(confirmationsOf(mail, refCode).length, 1);
    await victim.restart();
  });

  it('give a 503 and go on searching while the database is down', async () => {
    const complaint = newComplaint();
    await postgres.halt();
    for (const { url } of nodes) {
      assert.equal((await sendComplaint(url, complaint)).status, 503);
      assert.equal((await sendBreach(url, {})).status, 503);
      assert.equal((await call(`${url}/health`)).status, 503);
      assert.ok((await call(`${url}/businesses?q=austin`)).body.total > 0);
    }
    await postgres.resume();
    assert.equal((await sendComplaint(nodes[0].url, complaint)).status, 201);
  });

  it('both pick up a new import', async () => {
    const file = smallLicenseFile(nodes[0].dataDir);
    const { code, stderr } = await nodes[0].run('import', 'licenses', file);
    assert.equal(code, 0, stderr);
    for (const { url } of nodes) {
      const search = () => call(`${url}/businesses?q=zephyr+lounge`);
      await eventually(async () => (await search()).body.total === 1, url);
    }
  });
});
