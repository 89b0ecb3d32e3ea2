import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import {
  openArmadillo,
  REF_CODE,
  SEARCH_BOX,
  searchFor,
  writeComplaint,
} from '../support/steps.js';

describeInChromium('in a browser', () => {
  const scene = freshStart();

  test('Back and Forward work, and leave no trace in the address or the title', async () => {
    const { app, world } = scene;
    await openArmadillo(app);
    expect(app.page.url()).toBe(`${world.network.url}/`);
    expect(await app.page.title()).toBe('Liquor Search');

    await app.page.goBack();
    await app.gone('Public violations');
    expect(await app.valueOf(SEARCH_BOX)).toBe('copper armadillo');
    await app.page.goForward();
    await app.see('Public violations');
    await app.page.goBack();
    await app.gone('Public violations');
    await app.page.goBack();
    await app.see('Please drink responsibly');
  });

  test('a report can be filed with the keyboard alone', async () => {
    const { app } = scene;
    const { keyboard } = app.page;
    async function tabTo(name) {
      for (let tabs = 0; tabs < 40; tabs += 1) {
        await keyboard.press('Tab');
        const focused = await app.page.evaluate(
          () => globalThis.document.activeElement.ariaLabel,
        );
        if (focused?.startsWith(name)) return;
      }
      throw new Error(`Tab never reaches ${name}.`);
    }
    const use = (name, key = 'Enter') =>
      tabTo(name).then(() => keyboard.press(key));

    await app.see('Liquor Search');
    await use('Report a Violation');
    await use('Type a place');
    await tabTo('Name of the place');
    await keyboard.type('Corner Tap\nAustin');
    await use('Gambling', 'Space');
    await tabTo('Description');
    await keyboard.type('Dice and cash at the back table.');
    await use('Submit report');
    await app.see(REF_CODE);
    expect(scene.world.sql('select * from complaints')).toMatchObject([
      { category: 'gambling', place_address: 'Austin' },
    ]);
  });

  test('the first wrong field is brought into view', async () => {
    const { app } = scene;
    await writeComplaint(app);
    await app.type('Name of the place', '');
    await app.press('Report anonymously');
    await app.press('Submit report');
    const error = app.page
      .locator('#root')
      .getByText('Enter the name of the place.');
    const top = await app.until(async () => {
      const { y } = await error.boundingBox();
      return y > 60 && y;
    });
    expect(top).toBeLessThan(700);
  });

  test('scrolling loads more rows, and no request leaves for another host', async () => {
    const { app, world } = scene;
    const origins = new Set();
    app.page.on('request', (request) =>
      origins.add(new URL(request.url()).origin),
    );
    await app.relaunch();
    await searchFor(app, 'austin');
    await app.see(/businesses in Austin$/);
    await app.page.mouse.move(200, 500);
    await app.until(async () => {
      await app.page.mouse.wheel(0, 1500);
      return world.network.requests.some(({ url }) => url.endsWith('page=4'));
    });
    await app.press('Map');
    await app.press('Zoom in');
    expect([...origins]).toEqual([world.network.url]);
  });

  test('a cookie from the operator’s proxy is not sent with a complaint', async () => {
    const { app, world } = scene;
    await app.page
      .context()
      .addCookies([{ name: 'visitor', url: world.network.url, value: '42' }]);
    await writeComplaint(app);
    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(world.sent('/complaints')[0].headers.cookie).toBeUndefined();
  });

  test('the trial notice goes only once real data, mail and an agency are there', async () => {
    const { app, world } = scene;
    await app.see(/^This is a trial/);
    world.network.set(({ url }) => url === '/health' && 'loginPage');
    await app.page.evaluate(() => globalThis.localStorage.clear());
    await app.relaunch();
    await app.see(/cannot confirm that reports reach a regulator/);

    await world.importLicenses([
      '1,MB,Active,A Bar,An Owner,1 Main St,Waco,TX,76701',
    ]);
    await world.server.restart({ AGENCY_NAME: 'The Agency' });
    world.network.set('pass');
    await app.relaunch();
    await writeComplaint(app);
    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(await app.texts(/trial|cannot confirm/)).toEqual([]);
  });
});
