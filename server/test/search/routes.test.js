import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import {
  businessDetail,
  businessPage,
  businessPins,
  citySuggestions,
} from '../../directory/search/schemas.js';
import { DEMO_LEGACY_PERMIT, DEMO_PERMIT } from '../../sample/demo.js';
import { haversineKm } from '../support/bruteForceSearch.js';
import { onEachDatabase } from '../support/databases.js';

const AUSTIN = { lat: 30.27, lon: -97.74 };

onEachDatabase('Searching the sample', ({ newApp }) => {
  let app;
  before(async () => (app = await newApp()));

  /** The reply, which must be just what the API's description says. */
  async function get(url, schema, query) {
    const reply = await app.inject({ query, url });
    assert.equal(reply.statusCode, 200, reply.body);
    assert.deepEqual(schema.parse(reply.json()), reply.json());
    return reply.json();
  }
  const search = (query) => get('/businesses', businessPage, query);
  const pins = (query) => get('/businesses/pins', businessPins, query);

  it('lists only the breweries of Austin, until names are asked for', async () => {
    const { items, matchedCity } = await search({
      q: 'Austin',
      type: 'brewery',
    });
    assert.equal(matchedCity, 'Austin');
    assert.deepEqual(
      [...new Set(items.map(({ city, type }) => `${city} ${type}`))],
      ['Austin brewery'],
    );
    const byName = await search({
      match: 'name',
      q: 'Austin',
      type: 'brewery',
    });
    assert.deepEqual(
      [byName.matchedCity, byName.items[0].city],
      [null, 'Waco'],
    );
  });

  it('gives every business once, 25 to a page, with empty parameters ignored', async () => {
    const { businesses } = (await app.inject('/health')).json();
    const ids = new Set();
    for (let page = 1; page <= Math.ceil(businesses / 25) + 1; page += 1) {
      const reply = await search({ lat: '', page, q: '', type: '' });
      assert.deepEqual([reply.page, reply.total], [page, businesses]);
      assert.equal(reply.items.length, Math.min(25, businesses - ids.size));
      for (const { id } of reply.items) ids.add(id);
    }
    assert.equal(ids.size, businesses);
    assert.deepEqual((await search({ page: 1_000_000, q: 'bar' })).items, []);
  });

  it('keeps to 40 km of a position, or to a smaller radius', async () => {
    const { items } = await pins({});
    const within = (km) =>
      items.filter((pin) => haversineKm(pin, AUSTIN) <= km).length;
    assert.ok(within(3) > 0 && within(3) < within(40));
    assert.equal((await search(AUSTIN)).total, within(40));
    assert.equal((await search({ ...AUSTIN, radiusKm: 3 })).total, within(3));
    assert.equal((await search({ lat: 90, lon: 180 })).total, 0);
  });

  it('pins the results that have a position, and centers on the city', async () => {
    const all = await pins({});
    assert.ok(all.mappable < all.total);
    assert.deepEqual([all.inView, all.center], [all.mappable, null]);
    const { inView, total } = await pins({ bbox: '-98,30,-97.5,30.6' });
    assert.ok(inView > 0 && inView < all.inView && total === all.total);
    for (const query of [{ q: 'austin' }, { city: 'AUSTIN' }]) {
      const { center, total } = await pins(query);
      assert.ok(haversineKm(center, AUSTIN) < 15);
      assert.equal(total, (await search(query)).total);
    }
  });

  it('suggests cities for the City box, each of which is a filter', async () => {
    const { items } = await get('/cities', citySuggestions, { q: 'Austn' });
    const found = await search({ city: items[0].value });
    assert.deepEqual(
      [items[0].name, found.items[0].city],
      ['Austin', 'Austin'],
    );
  });

  it('opens a business with its permits and violations', async () => {
    const [row] = (await search({ q: DEMO_LEGACY_PERMIT })).items;
    const { listed, violations, violationsAsOf, ...business } = await get(
      `/businesses/${row.id}`,
      businessDetail,
    );
    assert.deepEqual(business, row);
    assert.deepEqual(
      [listed, violations.length, row.permits[0].number],
      [true, 2, DEMO_PERMIT],
    );
    assert.ok(violationsAsOf);
    const missing = await app.inject('/businesses/no%00such');
    assert.deepEqual(
      [missing.statusCode, missing.json().code],
      [404, 'not_found'],
    );
  });

  it('names the parameter that is wrong', async () => {
    const wrong = {
      'bbox=1,2,3': 'bbox',
      'bbox=-98,31,-97,30': 'bbox',
      'hasViolations=maybe': 'hasViolations',
      'lat=30': 'lon',
      'lat=91&lon=0': 'lat',
      'page=0': 'page',
      'q=a': 'q',
      'q=ab&q=cd': 'q',
      'radiusKm=41': 'radiusKm',
      'type=pub': 'type',
      [`q=${'a'.repeat(201)}`]: 'q',
    };
    for (const [query, field] of Object.entries(wrong)) {
      const reply = await app.inject(`/businesses?${query}`);
      assert.deepEqual(
        [reply.statusCode, Object.keys(reply.json().fields)],
        [400, [field]],
        query,
      );
    }
  });

  it('compresses for a client that takes gzip, a page to under 5 KB', async () => {
    const ask = (url, accepted) =>
      app.inject({ headers: { 'accept-encoding': accepted }, url });
    for (const url of ['/businesses', '/businesses/pins']) {
      const [plain, packed] = [
        await ask(url, 'br, gzip;q=0'),
        await ask(url, 'br, gzip'),
      ];
      assert.equal(packed.headers['content-encoding'], 'gzip');
      assert.deepEqual(gunzipSync(packed.rawPayload), plain.rawPayload);
    }
    assert.ok((await ask('/businesses', 'gzip')).rawPayload.length < 5000);
  });
});
