import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { LRUCache } from 'lru-cache';

// An encrypted value is MARK, a nonce, the ciphertext and its tag. In a text
// column, what follows MARK is in base64. The rules take control characters out
// of all typed text, so no plain value begins with MARK.
const MARK = '\x01aes1:';
const MARK_BYTES = Buffer.from(MARK);
const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const OPTIONS = { authTagLength: TAG_BYTES };

export const isEncrypted = (value) =>
  typeof value === 'string'
    ? value.startsWith(MARK)
    : Buffer.isBuffer(value) &&
      MARK_BYTES.equals(value.subarray(0, MARK.length));

const hmac = (key, value) => createHmac('sha256', key).update(value);

/** Encrypts, decrypts and hashes values, under keys derived from one. */
export default class Cipher {
  // Most of what is hashed are the common words of reports.
  #hashes = new LRUCache({
    max: 20_000,
    memoMethod: (text) => hmac(this.#hashKey, text).digest('hex'),
  });
  #hashKey;
  #nonceKey;
  #valueKey;

  constructor(key) {
    const derive = (use) => Buffer.from(hkdfSync('sha256', key, '', use, 32));
    this.#hashKey = createSecretKey(derive('hashes'));
    this.#nonceKey = createSecretKey(derive('nonces'));
    this.#valueKey = createSecretKey(derive('values'));
    /** Tells one key from another, and gives nothing of it away. */
    this.keyId = derive('id').toString('hex');
  }

  /** Bytes give bytes, and anything else text. A nonce holds no time or count. */
  encrypt(value, { deterministic = false } = {}) {
    const isBytes = value instanceof Uint8Array;
    const plain = isBytes ? value : Buffer.from(String(value));
    const nonce = deterministic
      ? hmac(this.#nonceKey, plain).digest().subarray(0, NONCE_BYTES)
      : randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.#valueKey, nonce, OPTIONS);
    const parts = [
      nonce,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ];
    return isBytes
      ? Buffer.concat([MARK_BYTES, ...parts])
      : MARK + Buffer.concat(parts).toString('base64');
  }

  /** Passes on a value that is not encrypted. Throws for one that was altered. */
  decrypt(value) {
    if (!isEncrypted(value)) return value;
    const isText = typeof value === 'string';
    const bytes = isText
      ? Buffer.from(value.slice(MARK.length), 'base64')
      : value.subarray(MARK.length);
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const cipher = createDecipheriv(ALGORITHM, this.#valueKey, nonce, OPTIONS);
    cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plain = cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    cipher.final();
    return isText ? plain.toString() : plain;
  }

  /** A keyed hash of a text, in hex. */
  hash(text) {
    return this.#hashes.memo(text);
  }
}
