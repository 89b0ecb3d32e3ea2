import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { chooseLanguage, LANGUAGES } from './languages.js';
import { message } from './message.js';
import { translator } from './translator.js';

const flat = (part, at = []) =>
  typeof part === 'string'
    ? [[at.join('.'), part]]
    : Object.entries(part).flatMap(([name, one]) => flat(one, [...at, name]));
const catalogOf = async (language) =>
  new Map(flat(await import(`./${language}/index.js`)));

const english = await catalogOf('en');
const keys = new Set(
  [...english.keys()].map((key) => key.replace(/_(one|other)$/, '')),
);

const source = ['app/src', 'app/desk', 'app/scripts', 'rules', 'server']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((f) => path.join(folder, f)),
  )
  .filter((file) => /\.m?js$/.test(file) && !/\btest\b/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const section = `(?:${[...new Set([...keys].map((key) => key.split('.')[0]))].join('|')})`;
const found = (pattern) =>
  [...source.matchAll(new RegExp(pattern, 'g'))].map(([, key]) => key);
const named = new Set(found(`'(${section}\\.[\\w.]+)'`));
// As in `terms.categories.${category}`.
const groups = found(`\`(${section}\\.(?:\\w+\\.)*)\\$\\{`);

test('every key that the code names is in the catalog', () => {
  assert.deepEqual(
    [...named].filter((key) => !keys.has(key)),
    [],
  );
});

test('every key of the catalog is used', () => {
  const isUsed = (key) =>
    named.has(key) || groups.some((group) => key.startsWith(group));
  assert.deepEqual(
    [...keys].filter((key) => !isUsed(key)),
    [],
  );
});

const outline = (catalog) =>
  Object.fromEntries(
    [...catalog].map(([key, text]) => [
      key,
      new Set(text.match(/(?<=\{\{)\w+/g)),
    ]),
  );

for (const language of Object.keys(LANGUAGES)) {
  test(`${language} has the same keys and parameters as English`, async () => {
    assert.deepEqual(outline(await catalogOf(language)), outline(english));
  });
}

test('a parameter stays text, whatever it holds', () => {
  const t = translator('es');
  const traps = fc.constantFrom('{{max}}', '$t(common.back)', '$&', '<b>', '"');
  fc.assert(
    fc.property(fc.array(fc.oneof(traps, fc.string())), (parts) => {
      const values = parts.join('');
      assert.equal(
        t(message('fields.oneOf', { values })),
        `Use uno de estos: ${values}.`,
      );
    }),
    { seed: 1 },
  );
});

test('text that is no message is shown as it is', () => {
  const stored = 'Use one of: bar, other. Then try again.';
  assert.equal(translator('es')(stored), stored);
});

test('the first language that we have is chosen, and English if none', () => {
  assert.equal(chooseLanguage(['vi-VN', 'ES-mx', 'en']), 'es');
  assert.equal(chooseLanguage(['constructor', 'fr']), 'en');
});
