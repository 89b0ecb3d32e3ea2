import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { hasBrowserBuild } from '../../pages/routes.js';
import { onSqlite } from '../support/databases.js';

const linksIn = (html) =>
  [...html.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, link]) => link);

const skip =
  !hasBrowserBuild() && process.env.CI !== 'true' && 'The app is not built.';

onSqlite('the pages', ({ newApp }) => {
  let app;
  before(async () => (app = await newApp()));

  it('describe every route of the API, with its errors', async () => {
    const { paths } = (await app.inject('/openapi.json')).json();
    const { requestBody } = paths['/complaints'].post;
    const { properties } = requestBody.content['multipart/form-data'].schema;
    assert.equal(properties.photos.maxItems, 3);
    for (const operation of Object.values(paths).flatMap(Object.values)) {
      assert.ok(operation.summary);
      assert.ok(
        operation.responses.default.content['application/problem+json'],
      );
    }
  });

  it('include a reference that loads all it needs from here', async () => {
    const page = await app.inject('/docs');
    const policy = page.headers['content-security-policy'];
    assert.match(policy, /default-src 'self'/);
    assert.doesNotMatch(policy, /https?:|upgrade-insecure-requests/);
    assert.ok(linksIn(page.body).length > 0);
    for (const link of linksIn(page.body)) {
      assert.equal((await app.inject(link)).statusCode, 200, link);
    }
  });

  it(
    'include the app, compressed and cached by content',
    { skip },
    async () => {
      const page = await app.inject('/');
      assert.equal(page.headers['cache-control'], 'no-cache');
      const url = linksIn(page.body).find((link) => link.endsWith('.js'));
      // Browsers offer brotli only over https.
      for (const encoding of ['br', 'gzip']) {
        const { headers } = await app.inject({
          headers: { 'accept-encoding': encoding },
          url,
        });
        assert.equal(headers['content-encoding'], encoding);
        assert.match(headers['content-type'], /javascript/);
        assert.match(headers['cache-control'], /immutable/);
      }
    },
  );

  it('include the privacy notice, in the language that is asked for', async () => {
    const notice = async (url, language = '') =>
      (await app.inject({ headers: { 'accept-language': language }, url }))
        .body;
    assert.match(
      await notice('/privacy'),
      /Questions about your data[^]*What the server keeps[^]*What it cannot hide[^]*can see a report arrive/,
    );
    assert.match(
      await notice('/privacy', 'vi, es-MX;q=0.8'),
      /lang="es">[^]*Lo que guarda/,
    );
    assert.match(await notice('/privacy?lang=en', 'es'), /This is a trial/);
    assert.doesNotMatch(await notice('/privacy?lang=<b>'), /<b>|privacy\.\w/);
  });

  it('reach no file outside the build', async () => {
    for (const url of ['/..%2fpackage.json', '/%2e%2e/package.json', '/%00']) {
      assert.ok([400, 404].includes((await app.inject(url)).statusCode), url);
    }
  });
});
