import { randomInt } from 'node:crypto';

const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newRefCode = () =>
  Array.from({ length: 8 }, () => CROCKFORD[randomInt(32)]).join('');

/** Reads a code in either case, with the letters that look like 0 and 1. */
export const readRefCode = (typed) =>
  typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
