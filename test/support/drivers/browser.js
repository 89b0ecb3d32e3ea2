import assert from 'node:assert/strict';
import { translator } from '../../../rules/messages/translator.js';
import { describeInChromium, launchChromium } from '../chromium.js';
import { eventually } from '../eventually.js';
import { openTab } from './tab.js';

// The journeys' hands and eyes in Chromium. phone.js has the same methods.

export const describeJourney = describeInChromium;

// V8 keeps compiled code by its address.
export const keepAddress = true;

const ROLES = ['button', 'radio', 'switch'];

let shared;

/** Lets the apps that follow share one browser. Resolves to what closes it. */
export async function keepDriverOpen() {
  shared = { browser: await launchChromium(), spareTabs: new Map() };
  return async () => {
    await shared.browser.close();
    shared = undefined;
  };
}

export async function openApp(url, { language = 'en', ...changes } = {}) {
  const browser = shared?.browser ?? (await launchChromium());
  const device = { locale: `${language}-US`, ...changes };
  const kind = JSON.stringify(device);
  const tab = shared?.spareTabs.get(kind) ?? (await openTab(browser, device));
  shared?.spareTabs.delete(kind);
  const { context, page } = tab;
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
      await (shared ? tab.wipe(url) : browser.close());
      shared?.spareTabs.set(kind, tab);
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
      await tab.leave();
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
