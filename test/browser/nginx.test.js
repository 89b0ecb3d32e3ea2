import { describeJourney, openApp } from 'journey-driver';
import { skipNginx, startNginx } from '../support/nginx.js';
import { makePhoto } from '../support/photos.js';
import { REF_CODE, writeComplaint } from '../support/steps.js';
import { startWorld } from '../support/world.js';

const MEGABYTE = 1024 * 1024;

(skipNginx ? describe.skip : describeJourney)('behind nginx', () => {
  let app, nginx, photo, world;
  beforeAll(async () => {
    photo = await makePhoto({ grain: 40, height: 900, width: 1200 });
    world = await startWorld({ TRUST_PROXY: '127.0.0.1' });
  });
  afterAll(() => world.stop());
  afterEach(() => Promise.all([app.close(), nginx.stop()]));

  async function writeWithPhotos(change) {
    nginx = await startNginx(world.network.url, change);
    app = await openApp(nginx.url, { ignoreHTTPSErrors: true });
    await writeComplaint(app);
    for (const number of [1, 2, 3]) {
      await app.addPhoto(photo);
      await app.seeImage(`Photo ${number}`);
    }
  }

  const photosOf = (refCode) =>
    world.sql(
      'select p.id from photos p join complaints c on c.id = p.complaint_id where ref_code = ?',
      refCode,
    );

  test('as the manual sets it up, a large report outlasts the server’s restart', async () => {
    await writeWithPhotos();
    world.network.set('refuse');
    await app.press('Submit report');
    await app.see('The server cannot take it right now');

    world.network.set('pass');
    expect(photosOf(await app.see(REF_CODE))).toHaveLength(3);
    expect(world.sent('/complaints').at(-1).body.length).toBeGreaterThan(
      MEGABYTE,
    );
  });

  test('with its default body limit, the app says why, and the report can be mended', async () => {
    await writeWithPhotos((text) =>
      text.replace(/client_max_body_size .*;/, ''),
    );
    await app.press('Submit report');
    await app.see('Too large for the server');

    await app.press('Edit');
    await app.press('Remove photo 3');
    await app.until(
      async () => (await app.controlNames('Remove photo 3')).length === 0,
    );
    await app.press('Remove photo 2');
    await app.press('Submit report');
    expect(photosOf(await app.see(REF_CODE))).toHaveLength(1);
  });
});
