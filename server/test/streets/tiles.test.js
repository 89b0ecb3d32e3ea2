import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { boundsOf, project, unproject } from '../../../rules/geometry.js';
import { TILE_EXTENT, tileId, tilesOver } from '../../../rules/streetTiles.js';
import { kmBetween } from '../../directory/geocoding/centers.js';
import { importStreets } from '../../directory/streets/importStreets.js';
import { onEachDatabase } from '../support/databases.js';
import { road, streetFile } from '../support/streetFiles.js';

const CORNER = [-97.74, 30.267];
const from = ([lon, lat], east, north) => [
  [lon, lat],
  [lon + east, lat + north],
];
const tileAt = ([lon, lat], z) =>
  tilesOver(boundsOf([project({ lat, lon })]), z)[0];

const TRAVIS = [
  road('I- 35', from(CORNER, 0, 0.3), 'S1100'),
  road('State Hwy 71', from(CORNER, 0.1, 0), 'S1200'),
  road('Long Ave', from(CORNER, 0.05, 0.05)),
  road('Peña Ct', from(CORNER, 0.0005, 0.0003)),
  road('A parking lot', from(CORNER, 0.0005, 0), 'S1780'),
];

onEachDatabase('GET /streets/:z/:x/:y', ({ newApp }) => {
  let app;
  before(async () => {
    app = await newApp();
    await importStreets(app.db, [streetFile('roads', TRAVIS)]);
  });
  const get = (tile, headers) =>
    app.inject({ headers, url: `/streets/${tileId(tile)}` });
  const streetsAt = async (point, z) =>
    (await get(tileAt(point, z))).json().streets;
  const namesAt = async (point, z) =>
    (await streetsAt(point, z)).map(({ name }) => name);

  it('has highways when far out, and every street when close in', async () => {
    assert.deepEqual(await namesAt(CORNER, 5), ['I-35']);
    assert.deepEqual(await namesAt(CORNER, 8), ['I-35', 'State Hwy 71']);
    assert.deepEqual(await namesAt(CORNER, 11), [
      'I-35',
      'State Hwy 71',
      'Long Ave',
    ]);
    assert.deepEqual(await namesAt(CORNER, 14), [
      'I-35',
      'State Hwy 71',
      'Long Ave',
      'Peña Ct',
    ]);
    assert.deepEqual(await namesAt([-97.74, 30.45], 14), ['I-35']);
    assert.deepEqual(await namesAt([-101, 33], 14), []);
  });

  it('draws a street where it is, and cuts it at the edge', async () => {
    const tile = tileAt(CORNER, 14);
    const [[x, y, , end]] = (await streetsAt(CORNER, 14))[0].lines;
    const along = (start, at) => (start + at / TILE_EXTENT) / 2 ** 14;
    const drawn = unproject({ x: along(tile.x, x), y: along(tile.y, y) });
    assert.ok(kmBetween(drawn, { lat: CORNER[1], lon: CORNER[0] }) < 0.001);
    assert.equal(end, 0);
  });

  it('may not be kept by any cache, and refuses what is no tile', async () => {
    assert.equal(
      (await get(tileAt(CORNER, 14))).headers['cache-control'],
      'no-store',
    );
    for (const id of [
      '15/1/1',
      '14/-1/1',
      '14/1/1.5',
      '14/a/1',
      '14/1/16384',
    ]) {
      assert.equal((await app.inject(`/streets/${id}`)).statusCode, 400, id);
    }
  });

  it('joins counties, and forgets what a newer file lacks', async () => {
    const spot = [-98.5, 29.42];
    const only = (name, county) =>
      importStreets(app.db, [
        streetFile('roads', [road(name, from(spot, 0.001, 0))], { county }),
      ]);
    await only('Old St', '48029');
    await only('Next St', '48091');
    await only('New St', '48029');
    assert.deepEqual(await namesAt(spot, 14), ['New St', 'Next St']);
  });

  it('stays within 30 KB however dense, by leaving out the least', async () => {
    const spot = [-95.37, 29.76];
    const offset = fc.integer({ max: 999, min: 0 }).map((n) => n / 1e5);
    const roads = fc
      .sample(
        fc.noBias(
          fc.tuple(
            fc.uuid(),
            fc.array(fc.tuple(offset, offset), { minLength: 9 }),
          ),
        ),
        { numRuns: 2000, seed: 1 },
      )
      .map(([name, line]) =>
        road(
          name,
          line.map(([east, north]) => [spot[0] + east, spot[1] + north]),
        ),
      );
    await importStreets(app.db, [
      streetFile('roads', roads, { county: '48201' }),
      streetFile(
        'roads',
        [...roads, road('I- 10', from(spot, 0.001, 0), 'S1100')],
        { county: '48339' },
      ),
    ]);
    const { rawPayload } = await get(tileAt(spot, 13), {
      'accept-encoding': 'gzip',
    });
    assert.ok(
      rawPayload.length > 20_000 && rawPayload.length <= 30_000,
      `${rawPayload.length}`,
    );
    assert.equal(JSON.parse(gunzipSync(rawPayload)).streets[0].name, 'I-10');
  });
});
