import { randomUUID } from 'node:crypto';
import { newFollowUpKey } from '../../../rules/followUp.js';
import {
  complaintForm,
  newComplaint,
} from '../../../test/support/complaints.js';
import { call, sendComplaint } from '../../../test/support/http.js';
import { answered } from './people.js';

/** Files a complaint with a follow-up key, and gives what each side can do with it. */
export async function fileWithKey({ reviewer, url }, changes, options) {
  const followUpKey = newFollowUpKey();
  const complaint = newComplaint({ followUpKey, ...changes });
  const sent = await sendComplaint(url, complaint, options);
  const { id, refCode } = answered(sent, 201);
  const pair = { followUpKey, refCode };
  const path = `/admin/complaints/${id}`;
  return {
    ...pair,
    add: (fields) =>
      call(`${url}/complaints/messages`, {
        body: complaintForm({ ...pair, id: randomUUID(), ...fields }),
        method: 'POST',
      }),
    ask: async (text) =>
      answered(await reviewer.post(`${path}/messages`, { text }), 201),
    close: async (outcome) =>
      answered(
        await reviewer.request('PATCH', path, { outcome, status: 'closed' }),
        200,
      ),
    id,
    read: (other) =>
      call(`${url}/complaints/thread`, { json: { ...pair, ...other } }),
  };
}

/** Every row of every table, as text. */
export async function everyRow(db) {
  const tables = await db.introspection.getTables();
  const rows = {};
  for (const { name } of tables) {
    const found = await db.selectFrom(name).selectAll().execute();
    rows[name] = found.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}
