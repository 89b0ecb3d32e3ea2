import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { zoneOfAddress } from '../../../rules/time.js';
import { countyName } from '../../directory/geocoding/centers.js';
import { texasCounties } from '../../directory/geocoding/counties.js';
import { placeOf } from '../../reports/complaints/place.js';
import { onEachDatabase } from '../support/databases.js';

const SIXTH_STREET = { lat: 30.2672, lon: -97.7394 };
const [CENTRAL, MOUNTAIN] = ['America/Chicago', 'America/Denver'];

onEachDatabase("a typed place's county and zone", ({ newDatabase }) => {
  let db;
  before(async () => ({ db } = await newDatabase()));
  const typed = (placeAddress, position) =>
    placeOf(db, { placeAddress, placeName: 'A bar', ...position });

  it('are decided by a position', async () => {
    for (const [address, position, expected] of [
      ['6th and Trinity', SIXTH_STREET, ['Travis', CENTRAL]],
      ['on 6th street', SIXTH_STREET, ['Travis', CENTRAL]],
      ['1 Mesa St, El Paso 79901', SIXTH_STREET, ['Travis', CENTRAL]],
      [
        '1 Elm St, Dallas',
        { lat: 31.76, lon: -106.485 },
        ['El Paso', MOUNTAIN],
      ],
      [
        'the end of the pier',
        { lat: 29.28, lon: -94.785 },
        ['Galveston', CENTRAL],
      ],
      ['in Las Cruces', { lat: 32.31, lon: -106.78 }, [null, MOUNTAIN]],
    ]) {
      const { county, timeZone } = await typed(address, position);
      assert.deepEqual([county, timeZone], expected, address);
    }
  });

  it("do not take a street's name for a town's", async () => {
    for (const [address, county] of Object.entries({
      '6th and Trinity': null,
      '6th & Trinity': null,
      '6th / Trinity': null,
      'Commerce and Houston': null,
      'Commerce at N. Houston': null,
      'The Owl on San Antonio': null,
      'esquina de 6 y Trinity': null,
      'calle Houston': null,
      '500 block of Trinity': null,
      '6th and Trinity, Austin': 'Travis',
      '6th and Trinity Austin': 'Travis',
      'Commerce and Houston in Dallas': 'Dallas',
      'a bar in Trinity': 'Trinity',
    })) {
      assert.equal((await typed(address)).county, county, address);
    }
  });

  it('are the same whichever language a map wrote the address in', async () => {
    for (const address of [
      '1 Mesa St, El Paso, TX 79901',
      '1 Mesa St, El Paso, Texas',
    ]) {
      const { placeAddress, ...plain } = await typed(address);
      assert.equal(plain.county, 'El Paso');
      for (const country of [
        'USA',
        'United States',
        'Estados Unidos',
        'EE. UU.',
        'EE.\u00a0UU.',
        'EE.UU.',
      ]) {
        const pasted = `${placeAddress}, ${country}`;
        assert.deepEqual(await typed(pasted), {
          ...plain,
          placeAddress: pasted,
        });
        assert.equal(zoneOfAddress(pasted), MOUNTAIN, pasted);
      }
    }
    assert.equal(
      (await typed('1 Elm St, Condado de Hays, Tejas')).county,
      'Hays',
    );
  });
});

it('names the counties of outlines as it names those of ZIPs', () => {
  const known = texasCounties().filter(({ name }) => countyName(name) === name);
  assert.equal(known.length, 254);
});
