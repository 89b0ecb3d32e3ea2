import assert from 'node:assert/strict';
import { call, sendComplaint } from '../../../test/support/http.js';
import { findComplaint, findPhoto } from '../../reports/complaints/queries.js';

/** Makes an app listen on loopback, and gives the means to report to it. */
export async function complaintDesk(app) {
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const { db } = app;
  const send = (complaint, options) => sendComplaint(url, complaint, options);

  /** Files a complaint that must be taken, and resolves to its stored record. */
  async function file(complaint, options) {
    const { body, status } = await send(complaint, options);
    assert.equal(status, 201, JSON.stringify(body));
    const record = await findComplaint(db, body.id);
    const jpegs = record.photoIds.map(
      async (id) => (await findPhoto(db, id)).jpeg,
    );
    return { ...record, jpegs: await Promise.all(jpegs) };
  }

  const rows = (table) => db.selectFrom(table).selectAll().execute();
  const get = (path, options) => call(url + path, options);
  const setCase = (id, columns) =>
    db.updateTable('cases').set(columns).where('id', '=', id).execute();
  return { app, db, file, get, rows, send, setCase, url };
}

/** Asserts a 400 that names exactly `names`, and returns their messages. */
export function assertInvalid({ body, headers, status }, ...names) {
  assert.equal(status, 400, JSON.stringify(body));
  assert.match(headers.get('content-type'), /^application\/problem\+json/);
  assert.equal(body.code, 'invalid_input');
  assert.deepEqual(Object.keys(body.fields).sort(), names.sort());
  return body.fields;
}
