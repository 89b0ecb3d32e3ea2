import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { signIn } from '../support/steps.js';

const HOME_BYTES = 250_000;
const REST = /beyondHome/;

describeInChromium('the app’s shell in a browser', () => {
  const scene = freshStart();
  const inPage = (probe) => scene.app.page.evaluate(probe);

  test('Home shows within its bytes, and a tile tapped early opens when the rest arrives', async () => {
    const { app, world } = scene;
    const held = [];
    await app.page.route(REST, (route) => held.push(route));
    await app.page.goto(world.network.url);
    await app.press('Report a Violation');
    const bytes = await inPage(() =>
      performance
        .getEntries()
        .reduce((sum, { encodedBodySize = 0 }) => sum + encodedBodySize, 0),
    );
    expect(bytes).toBeGreaterThan(100_000);
    expect(bytes).toBeLessThan(HOME_BYTES);

    await app.until(() => held.length > 0);
    await Promise.all(held.map((route) => route.continue()));
    await app.see('Submit report');
  });

  test('when the rest does not arrive, Home says so and can try again', async () => {
    const { app, world } = scene;
    await app.page.route(REST, (route) => route.abort());
    await app.page.goto(world.network.url);
    await app.see('Could not start');
    await app.page.unroute(REST);
    await app.press('Try again');
    await app.see(/^This is a trial/);
  });

  test('the switch on Home changes the language, and it is remembered', async () => {
    const { app } = scene;
    await app.press('Español');
    await app.see(/^Esto es una prueba/);
    await app.relaunch();
    await app.see('Reportar una infracción');
    expect(await inPage(() => globalThis.document.documentElement.lang)).toBe(
      'es',
    );
    await app.press('English');
    await app.see('Report a Violation');
  });

  test('the appearance follows the system while the app is open', async () => {
    const { app } = scene;
    const ground = () =>
      app.page
        .getByRole('button', { name: /^Search/ })
        .evaluate((tile) => globalThis.getComputedStyle(tile).backgroundColor);
    expect(await ground()).toBe('rgb(255, 255, 255)');
    await app.page.emulateMedia({ colorScheme: 'dark' });
    expect(await ground()).toBe('rgb(24, 32, 35)');
  });

  test('the focus moves to the heading of the screen that comes to the front', async () => {
    const { app } = scene;
    const focusIsOn = (heading) =>
      app.until(
        async () =>
          (await inPage(
            () => globalThis.document.activeElement.textContent,
          )) === heading,
        heading,
      );
    await app.press('Settings');
    expect(await focusIsOn('Settings')).toBe(true);
    await app.press('Back');
    expect(await focusIsOn('Liquor Search')).toBe(true);
  });

  test('a shared link opens its business, even with a last slash, and leaves the address', async () => {
    const { app, world } = scene;
    const found = await fetch(`${world.server.url}/businesses?q=5551001`);
    const [{ id }] = (await found.json()).items;
    await app.page.goto(`${world.network.url}/b/${id}/`);
    await app.see('Copper Armadillo Hospitality LLC');
    expect(app.page.url()).toBe(`${world.network.url}/`);
    await app.press('Back');
    await app.see('Please drink responsibly');
  });

  test('the address for deleting an account says what stays before it asks to sign in', async () => {
    const { app, world } = scene;
    await app.page.goto(`${world.network.url}/delete-account`);
    await app.see('What stays, and why');
    await signIn(scene, 'pat@people.example');
    await app.see('Delete my account');
  });
});
