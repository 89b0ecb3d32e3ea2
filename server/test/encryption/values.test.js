import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { upsertAccount } from '../../people/accounts/queries.js';
import Cipher, { isEncrypted } from '../../platform/db/encryption/Cipher.js';
import { newKey } from '../../platform/db/encryption/keyFile.js';
import { onEachDatabase } from '../support/databases.js';

const check = (...args) => fc.assert(fc.property(...args), { seed: 1 });
const bytes = fc.uint8Array().map((array) => Buffer.from(array));

describe('a cipher', () => {
  const cipher = new Cipher(newKey());

  it('gives back any text or bytes, even what looks encrypted already', () =>
    check(fc.oneof(fc.string({ unit: 'grapheme' }), bytes), (value) => {
      const stored = cipher.encrypt(value);
      assert.ok(isEncrypted(stored));
      assert.deepEqual(cipher.decrypt(stored), value);
      assert.deepEqual(cipher.decrypt(cipher.encrypt(stored)), stored);
    }));

  it('shows that two values are equal only when asked to', () => {
    const twice = (options) =>
      new Set([1, 2].map(() => cipher.encrypt('a', options)));
    assert.equal(twice().size, 2);
    assert.equal(twice({ deterministic: true }).size, 1);
  });

  it('refuses a value that was altered, or is under another key', () =>
    check(bytes, fc.integer({ max: 28, min: 1 }), (value, fromEnd) => {
      const stored = cipher.encrypt(value);
      assert.throws(() => new Cipher(newKey()).decrypt(stored));
      stored[stored.length - fromEnd] ^= 1;
      assert.throws(() => cipher.decrypt(stored));
    }));

  it('reads what release 0.3.0 stored', () => {
    const released = new Cipher('k'.repeat(43));
    assert.equal(
      released.decrypt(
        '\u0001aes1:2gvTfgYguMDVZvQCSaf3xW0kbsfTO6CpVNw5x1VUHkdJ',
      ),
      'Peña',
    );
    assert.equal(released.hash('stab').slice(0, 12), '714b4a9e94c6');
    assert.equal(released.keyId.slice(0, 12), 'b88ef26d80a2');
  });
});

onEachDatabase('queries on encrypted columns', ({ newDatabase }) => {
  it('insert, update, upsert and look up plain values', async () => {
    const { db } = await newDatabase();
    const pat = await upsertAccount(db, 'pat@pub.example', {
      displayName: 'P',
    });
    await upsertAccount(db, 'sam@pub.example', {});
    const again = await upsertAccount(db, pat.email, { displayName: 'Pat' });
    assert.deepEqual(again, { ...pat, displayName: 'Pat' });
    await db
      .updateTable('accounts')
      .set('displayName', 'Sam')
      .where('accounts.email', '!=', pat.email)
      .execute();

    const found = await db
      .selectFrom('accounts')
      .select('displayName as name')
      .where('email', 'in', ['sam@pub.example', 'nobody@pub.example'])
      .execute();
    assert.deepEqual(found, [{ name: 'Sam' }]);
    const stored = await db
      .withoutPlugins()
      .selectFrom('accounts')
      .selectAll()
      .execute();
    assert.equal(stored.length, 2);
    assert.ok(
      stored.every(
        (row) => isEncrypted(row.email) && isEncrypted(row.display_name),
      ),
    );
  });

  it('refuse a value that SQL would work out', async () => {
    const { db } = await newDatabase();
    const query = db.updateTable('accounts').set({ displayName: sql`'Pat'` });
    await assert.rejects(query.execute(), /display_name is encrypted/);
  });
});
