import { createHash } from 'node:crypto';

// Fingerprints are stored, so this spelling does not follow the rules for typed text.
const spell = (text) =>
  text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\p{Cc}\p{Cs}]/gu, (char) => ('\n\t'.includes(char) ? char : ''))
    .trim();

const isBlank = (value) =>
  value == null || (typeof value === 'string' && spell(value) === '');

// No valid field holds an object, and one may be nested too deep to write out.
const spelled = (value) =>
  typeof value === 'object' ? {} : spell(String(value));

const sha256 = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex');

/**
 * A digest of a report's fields as they arrived, valid or not. Their order,
 * blank ones and the way lines end make no difference.
 */
export const fingerprint = (content) =>
  sha256(
    Object.keys(content)
      .filter((name) => !isBlank(content[name]))
      .sort()
      .map((name) => [name, spelled(content[name])]),
  );

/**
 * Whether `content` is what a `stored` fingerprint was made of. One that an
 * upgrade made from a stored row reads "name,name:digest", and covers only those
 * fields, without their spaces.
 */
export function isSameContent(stored, content) {
  const [names, digest] = stored.split(':');
  if (!digest) return stored === fingerprint(content);
  const values = names
    .split(',')
    .map((name) => spell(String(content[name] ?? '')).replace(/\s/g, ''));
  return digest === sha256(values);
}
