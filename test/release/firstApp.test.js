import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { onSqlite } from '../../server/test/support/databases.js';
import { answered, mailedCodes } from '../../server/test/support/people.js';
import { call } from '../support/http.js';
import { facts, readFixture } from './support/fixtures.js';
import { useUpgraded } from './support/useUpgraded.js';
import { fieldsOf } from './support/within.js';

// The requests of 0.1.0's own app, byte for byte. Each reply must still have every
// field that it had, of the same type.

const PHOTO = Buffer.from(facts.photo, 'base64').toString('latin1');
const REPORT_ID = /(?<=name="id"\r\n\r\n|"id":")[0-9a-f-]{36}/;
const exchanges = readFixture('requests');

onSqlite('the app of 0.1.0', (tools) => {
  const scene = useUpgraded(tools);
  const send = ({ body, headers, method, url }) =>
    call(scene.url + url, {
      body:
        body &&
        Buffer.from(
          body.replace('<PHOTO>', () => PHOTO),
          'latin1',
        ),
      headers,
      method,
    });

  /** The same request, with what cannot be used twice made anew. */
  async function anew({ body, url }) {
    scene.mail.accept();
    if (url !== '/auth/verify') return body?.replace(REPORT_ID, randomUUID());
    const sent = JSON.parse(body);
    const { code } = await mailedCodes(scene.url, scene.mail, sent.email);
    return JSON.stringify({ ...sent, code });
  }

  it('gets the first answer for a report that it had already sent', async () => {
    const reports = exchanges.filter(({ body }) => REPORT_ID.test(body));
    const codes = new Map(
      readFixture('database').map(([, row]) => [row.id, row.ref_code]),
    );
    assert.equal(reports.length, 3);
    for (const report of reports) {
      const { id, refCode } = answered(await send(report), 200);
      assert.deepEqual([id], [...REPORT_ID.exec(report.body)]);
      assert.equal(refCode, codes.get(id));
    }
  });

  for (const exchange of exchanges) {
    it(`${exchange.method} ${exchange.url}`, async () => {
      const reply = await send({ ...exchange, body: await anew(exchange) });
      const fields = new Set(fieldsOf(answered(reply, exchange.status)));
      const needed = fieldsOf(exchange.reply ?? null);
      assert.deepEqual(
        needed.filter((field) => !fields.has(field)),
        [],
      );
    });
  }
});
