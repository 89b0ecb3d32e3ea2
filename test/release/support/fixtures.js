import { readFileSync } from 'node:fs';

// ../fixtures holds what each release stored and answered, about invented people
// and places. The release itself wrote them, with ../making. Never edit them.

/** Each release, with the number of its migrations. */
export const RELEASES = { '0.1.0': 3, '0.2.0': 11 };

export const readFixture = (name, reviver, release = '0.1.0') =>
  readFileSync(`test/release/fixtures/${release}/${name}.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line, reviver));

/** What people had in hand at the upgrade: tokens, codes and the reports as sent. */
export const factsOf = (release) =>
  Object.fromEntries(readFixture('facts', undefined, release));

export const facts = factsOf('0.1.0');
