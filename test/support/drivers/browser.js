import assert from 'node:assert/strict';
import { translator } from '../../../rules/messages/translator.js';
import { describeInChromium, launchChromium } from '../chromium.js';
import { eventually } from '../eventually.js';
import { refuseRawKeys } from '../rawKeys.js';

// The journeys' hands and eyes in Chromium. phone.js has the same methods.

export const describeJourney = describeInChromium;

const ROLES = ['button', 'radio', 'switch'];

const PHONE_IN_AUSTIN = {
  colorScheme: 'light',
  geolocation: { latitude: 30.2672, longitude: -97.7431 },
  permissions: ['geolocation'],
  timezoneId: 'America/Chicago',
  viewport: { height: 844, width: 390 },
};

/** Runs in the page. It stands in for the maps app, which takes the focus. */
function recordOpenedLinks() {
  globalThis.openedLinks = [];
  globalThis.open = (link) => {
    globalThis.openedLinks.push(link);
    globalThis.dispatchEvent(new Event('blur'));
  };
}

export async function openApp(url, { language = 'en', ...device } = {}) {
  const browser = await launchChromium();
  const context = await browser.newContext({
    ...PHONE_IN_AUSTIN,
    locale: `${language}-US`,
    ...device,
  });
  await context.addInitScript(recordOpenedLinks);
  await refuseRawKeys(context);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error));
  // A test may cut the network at once, so all of the app is fetched first.
  const launch = () =>
    Promise.all([
      page.waitForEvent('requestfinished', (sent) =>
        sent.url().includes('beyondHome'),
      ),
      page.goto(url),
    ]);
  await launch();

  const shown = (text) =>
    page
      .locator('#root, [role=dialog]')
      .getByText(text, { exact: true })
      .filter({ visible: true });
  // A tile's name goes on after its title: "Search. Any business…".
  const titled = (name) =>
    typeof name === 'string'
      ? new RegExp(`^${name.replace(/[?*+()[\]$^|\\]/g, '\\$&')}($|\\. )`)
      : name;
  const control = (name) =>
    ROLES.map((role) => page.getByRole(role, { name: titled(name) })).reduce(
      (all, one) => all.or(one),
    );
  const field = (name) => page.getByRole('textbox', { exact: true, name });
  const press = (name) => control(name).first().click();

  return {
    async addPhoto(buffer) {
      const chooser = page.waitForEvent('filechooser');
      await press(translator(language)('photos.choose'));
      await (
        await chooser
      ).setFiles({ buffer, mimeType: 'image/jpeg', name: 'IMG_1.jpg' });
    },
    announcements: () => page.locator('#announcements p').allTextContents(),
    async close() {
      await browser.close();
      assert.deepEqual(crashes, []);
    },
    controlNames: (name) =>
      control(name).evaluateAll((all) => all.map((each) => each.ariaLabel)),
    denyLocation: () => context.clearPermissions(),
    gone: (text) => shown(text).first().waitFor({ state: 'detached' }),
    isDisabled: (name) => control(name).isDisabled(),
    openedLinks: () => page.evaluate(() => globalThis.openedLinks),
    page,
    press,
    async pressTwice(name) {
      await control(name).evaluate((button) => [
        button.click(),
        button.click(),
      ]);
    },
    /** Kills the app, runs `meanwhile`, and opens it again. */
    async relaunch(meanwhile) {
      await page.goto('about:blank');
      await meanwhile?.();
      await launch();
    },
    see: (text) => shown(text).first().textContent(),
    seeImage: (name) => page.getByRole('img', { name }).first().waitFor(),
    setOnline: (isOnline) => context.setOffline(!isOnline),
    storage: () => page.evaluate(() => ({ ...globalThis.localStorage })),
    t: translator(language),
    texts: (text) => shown(text).allTextContents(),
    type: (name, text) => field(name).fill(text),
    until: eventually,
    valueOf: (name) => field(name).inputValue(),
  };
}
