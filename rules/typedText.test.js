import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as z from 'zod';
import { emailAsTyped } from './emailAddress.js';
import {
  email,
  isBlank,
  line,
  tidyText,
  typedCode,
  wholeNumberBetween,
} from './fields.js';
import { permitKey } from './permitNumbers.js';

const SEEDED = { numRuns: 300, seed: 20 };
const invisible = fc.constantFrom(
  ...'\u200B\u200C\u200D\u200E\u202A\u202C\u2060\u2066\uFEFF\u00AD\uFE0F\0',
);

test('an invisible character changes no code, number, address or name', () => {
  const fields = [
    [typedCode(/^\d{6}$/).parse, '123456'],
    [email.parse, 'pat@pub.example'],
    [permitKey, '100000351.0'],
    [wholeNumberBetween(0, 99).parse, '12'],
    [line().parse, 'Pat Lee'],
  ];
  fc.assert(
    fc.property(invisible, fc.nat(), (char, place) => {
      for (const [read, clean] of fields) {
        const at = place % (clean.length + 1);
        const pasted = clean.slice(0, at) + char + clean.slice(at);
        assert.equal(read(pasted), read(clean));
      }
      assert.ok(isBlank(` ${char}`));
    }),
    SEEDED,
  );
});

test('every kind of line break stays one', () => {
  for (const char of ['\r\n', ...'\r\v\f\u0085\u2028\u2029']) {
    assert.equal(tidyText(`two${char}She`), 'two\nShe');
    assert.equal(line().parse(`two${char}She`), 'two She');
  }
});

test('prose keeps its emoji, joiners and punctuation', () => {
  const prose = '“Peña’s” — 👩🏽‍🚒 ❤️‍🔥 می\u200Cروم ½';
  assert.equal(tidyText(prose), prose);
  assert.equal(tidyText('Pen\u0303a'), 'Peña');
});

test('cleaning twice is cleaning once', () => {
  const unit = fc.oneof(invisible, fc.constantFrom(...'añ😟\u0303 \v\r\n'));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      assert.equal(tidyText(tidyText(text)), tidyText(text));
    }),
    SEEDED,
  );
});

test('a mailbox has one spelling, however it is typed', () => {
  for (const [stored, ...spellings] of [
    ["pat.o'neil@pub.example", 'Pat.O’Neil@pub.example'],
    ['b&b@pub.example', ' B&B＠pub.example\u00A0'],
    ['pat@xn--pea-8ma.example', 'pat@PEÑA.example', 'pat@pen\u0303a.example'],
  ]) {
    for (const typed of [stored, ...spellings]) {
      assert.equal(email.parse(typed), stored);
    }
  }
  assert.equal(emailAsTyped('pat@xn--pea-8ma.example'), 'pat@peña.example');
});

test('an address that the first release stored is spelled the same', () => {
  fc.assert(
    fc.property(fc.stringMatching(z.regexes.email), (address) => {
      fc.pre(address.length <= 254);
      const stored = address.toLowerCase();
      assert.equal(email.parse(stored), stored);
    }),
    SEEDED,
  );
});

test('what is no address is refused, with the cause', () => {
  const causeOf = (typed) => email.safeParse(typed).error.issues[0].message;
  for (const typed of ['a@b', 'a@b.example”', 'a b@c.example', 'a@b.co@c.co']) {
    assert.equal(causeOf(typed), 'fields.email');
  }
  assert.equal(causeOf('peña@pub.example'), 'fields.emailAccents');
});
