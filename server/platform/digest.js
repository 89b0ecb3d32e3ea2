import { createHmac } from 'node:crypto';

/** A keyed hash of `parts`, the first of which says what it is for. */
export const digest = (secret, ...parts) =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
