import { PRIORITIES } from '../../../rules/review.js';
import { Problem } from '../../platform/problems.js';
import { reporterTime } from '../cases/openCase.js';
import { reporterMask } from '../cases/masking.js';
import {
  findCase,
  findFiled,
  lockCase,
  requireCase,
} from '../cases/queries.js';
import { rank } from '../cases/ranking.js';
import { storeOnce } from '../filing/storeOnce.js';
import { eventsOf, findEvent } from './queries.js';
import { recordEvent, REOPENED, REPORTER } from './recordEvent.js';

const READ = { unread: 0 };

async function findRepeat(db, record, identity) {
  const event = await findEvent(db, record, identity.id);
  if (event && event.fingerprint !== identity.fingerprint) {
    throw new Problem('id_reused');
  }
  return event && { event };
}

/**
 * What a filer adds is unread, may raise the priority, and reopens the report.
 * On spam it is only kept.
 */
function recordAddition(trx, record, event) {
  if (record.outcome === 'spam') return recordEvent(trx, record, event);
  const columns = { toAnnounce: 1, unread: 1 };
  const data = { ...event.data };
  const ranked = rank({ text: data.text ?? '' });
  if (ranked.urgency < record.urgency) {
    Object.assign(columns, ranked);
    data.priority = {
      from: PRIORITIES[record.urgency],
      to: PRIORITIES[ranked.urgency],
    };
  }
  if (record.status === 'closed') {
    Object.assign(columns, REOPENED, { status: 'received' });
    data.status = { from: 'closed', to: 'received' };
  }
  return recordEvent(trx, record, { ...event, data }, columns);
}

async function maskFor(trx, kind, { anonymous, id }, data) {
  if (anonymous) return undefined;
  const earlier = await eventsOf(trx, kind.name, [id], [kind.additions.type]);
  const filed = await findFiled(trx, kind, id);
  return reporterMask(kind, filed, [...earlier, { data }]);
}

/**
 * Adds a note, a message or an addendum to a report's history by `storeOnce`.
 * `kind` is one of KINDS. With no `actor` it is the filer's own. A reviewer who has
 * `seen` the report's current version has read all that was added to it.
 *
 * With the report locked, `store(trx, { id, at, record }, prepared)` writes what
 * else belongs to the event and resolves to its data. Resolves to
 * `{ isRepeat, event }`.
 */
export async function addOnce(
  db,
  { actor = REPORTER, content, id, kind, prepare, reportId, seen, store, type },
) {
  const found = requireCase(await findCase(db, kind.name, { id: reportId }));
  return storeOnce(db, {
    content: { ...content, type },
    find: (from, identity) => findRepeat(from, found, identity),
    id,
    lock: (trx) => lockCase(trx, kind.name, reportId),
    prepare,
    async store(trx, identity, prepared, record) {
      const isFilers = actor === REPORTER;
      const at = isFilers ? reporterTime(record) : new Date().toISOString();
      const data = await store(trx, { at, id: identity.id, record }, prepared);
      const mask = await maskFor(trx, kind, record, data);
      const event = { ...identity, actor, at, data, mask, type };
      if (isFilers) await recordAddition(trx, record, event);
      else
        await recordEvent(trx, record, event, seen === record.version && READ);
      return { event: await findEvent(trx, record, identity.id) };
    },
  });
}
