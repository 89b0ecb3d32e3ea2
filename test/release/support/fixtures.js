import { readFileSync } from 'node:fs';

// ../fixtures holds what release 0.1.0 stored, sent and answered, about invented
// people and places. ../making/makeFixtures.js writes it; never edit it.

export const readFixture = (name, reviver) =>
  readFileSync(`test/release/fixtures/${name}.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line, reviver));

/** What people had in hand at the upgrade: tokens, codes and the reports as sent. */
export const facts = Object.fromEntries(readFixture('facts'));
