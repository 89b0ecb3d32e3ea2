const PHONE = {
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

/** A blank tab with a profile of its own, as on a phone in Austin. */
export async function openTab(browser, changes) {
  const options = { ...PHONE, ...changes };
  const context = await browser.newContext(options);
  await context.addInitScript(recordOpenedLinks);
  const page = await context.newPage();
  page.setDefaultTimeout(30_000);

  // When the page itself leaves, Chromium need not start another process.
  const leave = () =>
    Promise.all([
      page.waitForURL('about:blank'),
      page.evaluate(() =>
        setTimeout(() => globalThis.location.assign('about:blank')),
      ),
    ]);

  /** Makes it as new, but for V8's compiled code, which is a third of a test's cost. */
  async function wipe(origin) {
    await leave();
    const session = await context.newCDPSession(page);
    page.removeAllListeners('pageerror').removeAllListeners('request');
    await Promise.all([
      session.send('Storage.clearDataForOrigin', {
        origin,
        storageTypes: 'all',
      }),
      session.send('Network.clearBrowserCache'),
      session.send('Page.resetNavigationHistory'),
      context.grantPermissions(options.permissions),
      context.setOffline(false),
      page.emulateMedia({ colorScheme: options.colorScheme, media: null }),
      page.setViewportSize(options.viewport),
      page.unrouteAll(),
    ]);
    await session.detach();
  }

  return { context, leave, page, wipe };
}
