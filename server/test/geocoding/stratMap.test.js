import assert from 'node:assert/strict';
import { it } from 'node:test';
import { importAddresses } from '../../directory/addresses/importAddresses.js';
import { locatePlace } from '../../directory/geocoding/locate.js';
import { onSqlite } from '../support/databases.js';
import { csvOf, fileOf } from '../support/dataFiles.js';

const STREETS = {
  'N Lamar Blvd': {
    St_Name: 'Lamar',
    St_PosTyp: 'Boulevard',
    St_PreDir: 'North',
  },
  'S Lamar Blvd': { St_Name: 'LAMAR', St_PosTyp: 'BLVD', St_PreDir: 'S' },
  'FM 1431 W': {
    St_Name: '1431',
    St_PosDir: 'West',
    St_PreTyp: 'Farm to Market',
  },
  'N I-35': {
    St_Name: '35',
    St_PreDir: 'North',
    St_PreTyp: 'Interstate Highway',
  },
  'US 290': { St_Name: '290', St_PreTyp: 'United States Highway' },
  'Old Manor Rd': { St_Name: 'Manor', St_PosTyp: 'Road', St_PreMod: 'Old' },
  'Ave of the Oaks': {
    St_Name: 'Oaks',
    St_PreSep: 'of the',
    St_PreTyp: 'Avenue',
  },
};
const latOf = (at) => Number(`30.27${at}5`);
const points = Object.values(STREETS).map((street, at) => ({
  Add_Number: 100,
  AddNum_Suf: null,
  Post_Code: 78701,
  Post_Comm: 'Austin',
  ...street,
  X: -97.7431,
  Y: latOf(at),
}));

const mapKeys = (point, change) =>
  Object.fromEntries(Object.entries(point).map((pair) => change(...pair)));
const geoJson = (spell, before = '') =>
  points
    .map(({ X, Y, ...point }) => ({
      geometry: { coordinates: [X, Y, 0], type: 'Point' },
      properties: mapKeys(point, (key, value) => [spell(key), value]),
      type: 'Feature',
    }))
    .map((feature) => `${before}${JSON.stringify(feature)}\n`)
    .join('');

const FILES = {
  CSV: csvOf(
    points.map((one) => mapKeys(one, (key, value) => [key, `${value ?? ''}`])),
  ),
  GeoJSON: geoJson(String),
  'a GeoJSON sequence in lower case': geoJson(
    (key) => key.toLowerCase(),
    '\x1e',
  ),
};

onSqlite("the state's address points", ({ newDatabase }) => {
  for (const [form, content] of Object.entries(FILES)) {
    it(`are read from ${form}`, async () => {
      const { db } = await newDatabase();
      await importAddresses(db, fileOf(content));
      for (const [at, street] of Object.keys(STREETS).entries()) {
        const { lat } = await locatePlace(db, `100 ${street}, Austin 78701`);
        assert.equal(lat, latOf(at), street);
      }
    });
  }
});
