import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { compose } from '../../platform/mail/compose.js';

const TRICKS = [
  '<',
  '>',
  '"',
  '&',
  '</td>',
  '<img src=x>',
  '\r',
  '\n',
  '\u2028',
  '\u0085',
  '\v',
  '\u202e',
  '\u001b[2J',
  '\0',
];

const typedText = fc
  .array(fc.oneof(fc.constantFrom(...TRICKS), fc.string({ unit: 'binary' })))
  .map((parts) => `a${parts.join('')}z`);

const composeWith = (typed) =>
  compose({ name: typed, trial: false }, 'ana@people.example', {
    blocks: [
      { code: typed, label: typed },
      { paragraph: typed },
      { facts: [[typed, typed]], title: typed },
      { quotation: typed, title: typed },
    ],
    heading: typed,
    subject: typed,
  });

const tagsOf = ({ html }) =>
  html.match(/<[^>]*>/g).filter((tag) => tag !== '<br>');

const ownLinesOf = ({ text }) =>
  text.split('\n').filter((line) => !line.startsWith('> ')).length;

describe('composing an e-mail', () => {
  it('names its language, and can carry a translation', () => {
    const part = (language, heading) => ({ blocks: [], heading, language });
    const { html, text } = compose({ name: 'A', trial: true }, 'a@b.example', {
      ...part('es', 'Hola'),
      subject: 'Hola',
      translation: part('en', 'Hello'),
    });
    assert.deepEqual(html.match(/(?<=lang=")\w+/g), ['es', 'es', 'en']);
    assert.match(text, /Hola[^]*prueba[^]*Hello[^]*This is a trial/);
  });

  it('gives any text the same tags and lines as a plain word', () => {
    const plain = composeWith('word');
    fc.assert(
      fc.property(typedText, (typed) => {
        const message = composeWith(typed);
        assert.deepEqual(tagsOf(message), tagsOf(plain));
        assert.equal(ownLinesOf(message), ownLinesOf(plain));
        assert.doesNotMatch(message.subject, /[\p{Cc}\p{Zl}\p{Zp}]/u);
        const unbroken = message.text.replace(/[\n\t]/g, '');
        assert.doesNotMatch(unbroken, /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/u);
      }),
      { numRuns: 300, seed: 35 },
    );
  });
});
