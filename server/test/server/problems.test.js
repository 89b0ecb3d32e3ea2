import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { createLogger } from '../../platform/logger.js';
import { assertInvalid, complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

onEachDatabase('an error', ({ newApp }) => {
  let desk;
  before(async () => (desk = await complaintDesk(await newApp())));
  const post = (body, type = 'application/json') =>
    desk.get('/auth/code', {
      body,
      headers: { 'content-type': type },
      method: 'POST',
    });

  it('for an unknown path is a 404 problem', async () => {
    for (const method of ['GET', 'DELETE']) {
      const { body, headers } = await desk.get('/nowhere', { method });
      assert.deepEqual([body.status, body.code], [404, 'not_found']);
      assert.match(headers.get('content-type'), /^application\/problem\+json/);
    }
  });

  it('for a request that cannot be read is a 400 problem', async () => {
    assertInvalid(await post('{"email":'), 'body');
    assertInvalid(await post(''), 'body');
    assertInvalid(await post('[]'), 'body');
    assertInvalid(await post('<email/>', 'text/xml'), 'body');
    assertInvalid(await desk.get('/businesses/%zz'), 'path');
  });

  it('for an oversized request reaches a client that is still sending', async () => {
    const long = (length) => 'x'.repeat(length);
    assertInvalid(await post(JSON.stringify({ email: long(2e7) })), 'body');
    assertInvalid(await desk.get(`/businesses?q=${long(1e6)}`), 'query');
  });

  it('of ours is logged by its route, and shows the caller nothing', async () => {
    const broken = await complaintDesk(await newApp());
    await broken.db.schema.alterTable('cases').renameTo('gone').execute();
    const { body } = await broken.get('/complaints/status?refCodes=ABCD2345');
    assert.deepEqual(body, {
      code: 'internal_error',
      messages: { title: 'problems.internal_error' },
      status: 500,
      title: 'Something went wrong on the server.',
    });
    const line = broken.app.logText().trim().split('\n').at(-1);
    assert.equal(JSON.parse(line).req.route, '/complaints/status');
    assert.match(JSON.parse(line).err.message, /cases/);
    assert.doesNotMatch(line, /ABCD2345|127\.0\.0\.1/);
  });
});

it("the log drops query strings and a database error's values", () => {
  const lines = [];
  const logger = createLogger({ write: (line) => lines.push(line) });
  const err = Object.assign(new Error('No reply to "/businesses?q=secret".'), {
    detail: 'Failing row contains (secret).',
  });
  logger.error({ err });
  assert.doesNotMatch(lines[0], /secret/);
  assert.equal(JSON.parse(lines[0]).err.message, 'No reply to "/businesses".');
});
