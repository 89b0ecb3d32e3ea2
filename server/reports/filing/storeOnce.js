import { randomUUID } from 'node:crypto';
import { reportId } from '../../../rules/incidents.js';
import { fingerprint } from './fingerprint.js';

/**
 * Stores something once, however often and to whichever node it is sent. It is
 * known by `identity`: its `id`, and the `fingerprint` of its `content` (the
 * other fields, unchecked).
 *
 * `find(db, identity)` looks for the first copy, before any rule or limit. If
 * there is none, `prepare()` does the checks and the slow work. Then, in one
 * transaction, `lock(trx, identity)` makes other copies wait, `find` looks again,
 * and `store(trx, identity, prepared, locked)` writes. Resolves, after the
 * commit, to the object that `find` or `store` gave, with `isRepeat`.
 */
export async function storeOnce(
  db,
  { content, find, id, lock, prepare, store },
) {
  const identity = {
    fingerprint: fingerprint(content),
    id: reportId.safeParse(id).data ?? randomUUID(),
  };
  const first = await find(db, identity);
  if (first) return { ...first, isRepeat: true };

  const prepared = await prepare?.();
  return db.transaction().execute(async (trx) => {
    const locked = await lock(trx, identity);
    const overtaking = await find(trx, identity);
    const stored = overtaking ?? (await store(trx, identity, prepared, locked));
    return { ...stored, isRepeat: Boolean(overtaking) };
  });
}
