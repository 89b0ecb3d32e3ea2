import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { newComplaint } from '../../../test/support/complaints.js';
import { newRefCode } from '../../../rules/followUp.js';
import { assertInvalid, complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

const pollAt = (desk, ...codes) =>
  desk.get(`/complaints/status?refCodes=${codes.map(encodeURIComponent)}`);

onEachDatabase("a complaint's status", ({ newApp }) => {
  let desk;
  before(async () => (desk = await complaintDesk(await newApp())));
  const poll = (...codes) => pollAt(desk, ...codes);

  it('is all that a code opens, and unknown codes are left out', async () => {
    const first = await desk.file(newComplaint());
    const second = await desk.file(newComplaint());
    await desk.setCase(second.id, { status: 'under_review' });
    const { body, headers } = await poll(
      second.refCode,
      newRefCode(),
      "'\0",
      first.refCode,
      first.refCode,
    );
    assert.deepEqual(body.items, [
      { refCode: second.refCode, status: 'under_review' },
      { refCode: first.refCode, status: 'submitted' },
    ]);
    assert.equal(headers.get('cache-control'), 'no-store');
  });

  it('is found by a code as people type it', async () => {
    const { id } = await desk.file(newComplaint());
    await desk.db
      .updateTable('cases')
      .set({ refCode: '01AB11CD' })
      .where('id', '=', id)
      .execute();
    const { body } = await poll(' o1ab-iLcd ');
    assert.equal(body.items[0].refCode, '01AB11CD');
  });

  it('is given for at most 50 codes', async () => {
    const codes = Array.from({ length: 51 }, newRefCode);
    assertInvalid(await poll(...codes), 'refCodes');
    assert.deepEqual((await poll(...codes.slice(1))).body, { items: [] });
    assert.deepEqual((await poll()).body, { items: [] });
    assertInvalid(await desk.get('/complaints/status'), 'refCodes');
  });

  it('cannot be guessed at length, while real codes poll freely', async () => {
    const limited = await complaintDesk(
      await newApp({ env: { RATE_LIMIT_PER_MINUTE: '' } }),
    );
    const { refCode } = await limited.file(newComplaint());
    const statusesOf = async (codes) => {
      const polls = codes.map((code) => pollAt(limited, code));
      return (await Promise.all(polls)).map(({ status }) => status);
    };
    assert.ok(!(await statusesOf(Array(80).fill(refCode))).includes(429));
    const guesses = await statusesOf(Array.from({ length: 80 }, newRefCode));
    assert.equal(guesses.filter((status) => status === 200).length, 60);

    const { headers, status } = await pollAt(limited, refCode);
    assert.equal(status, 429);
    assert.ok(headers.get('retry-after') > 0);
  });
});
