import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { displayName, displayNames } from './licensedNames.js';

test('capitals become what a person would write', () => {
  for (const written of [
    'McAllen',
    'H-E-B Food Store #109',
    "Stubb's Bar-B-Q",
    "O'Brien's BBQ, LLC",
    '412 E 6th St Ste 100B',
    '9441 FM 1960 Rd NW',
    'Peña’s Café y Cantina',
    'The Inn of the Hills II, L.L.C.',
    "Buc-ee's #22",
    '2100 The Strand',
    'VFW Post 8919',
    '7-Eleven #35362A',
    'ATX Ale House',
  ]) {
    assert.equal(displayName(written.toUpperCase()), written);
  }
  assert.equal(displayName('HEB 24'), 'H-E-B 24');
});

test('a name that a person wrote is left alone', () => {
  assert.equal(displayName('EggDaddy at the MAC'), 'EggDaddy at the MAC');
});

test('a long name can break at its slashes', () => {
  assert.equal(
    displayName('ROADHOUSE/STEAKHOUSE 24/7'),
    'Roadhouse/\u200BSteakhouse 24/7',
  );
});

test('no letter or digit is added, lost or changed', () => {
  const letters = (text) => text.toUpperCase().replace(/[\u200B-]/g, '');
  fc.assert(
    fc.property(fc.stringMatching(/^[A-ZÑ0-9 '/&.#-]*$/), (text) =>
      assert.equal(letters(displayName(text)), letters(text)),
    ),
    { seed: 1 },
  );
});

test('only the names of a business change', () => {
  const business = { city: null, id: 'B1', state: 'TX', tradeName: 'EL SOL' };
  assert.deepEqual(displayNames(business), {
    ...business,
    tradeName: 'El Sol',
  });
});
