import { createHash } from 'node:crypto';
import { isBlank, tidyText } from '../../../rules/fields.js';

// No valid field holds an object, and one may be nested too deep to write out.
const spelled = (value) =>
  typeof value === 'object' ? {} : tidyText(String(value));

/**
 * A digest of a report's fields as they arrived, valid or not. Their order,
 * blank ones and the way lines end make no difference.
 */
export function fingerprint(content) {
  const entries = Object.keys(content)
    .filter((name) => !isBlank(content[name]))
    .sort()
    .map((name) => [name, spelled(content[name])]);
  return createHash('sha256').update(JSON.stringify(entries)).digest('hex');
}
