import { eventually } from '../../support/eventually.js';

export default function otherAdaptersTests(tab) {
  const context = () => tab.page.context();

  test('a position is given or denied', async () => {
    await context().grantPermissions([]);
    expect(await tab.call('currentPosition')).toEqual({ rejected: 'denied' });

    await context().grantPermissions(['geolocation']);
    await context().setGeolocation({ latitude: 31.76, longitude: -106.49 });
    await tab.page.reload();
    expect(await tab.call('currentPosition')).toEqual({
      accuracy: 0,
      lat: 31.76,
      lon: -106.49,
    });
  });

  test('losing and regaining the connection are reported', async () => {
    const reported = (count) =>
      eventually(async () => (await tab.call('reports')).length === count);
    await tab.call('watch');

    await context().setOffline(true);
    await reported(2);
    await context().setOffline(false);
    await reported(3);

    expect(await tab.call('reports')).toEqual([true, false, true]);
  });

  test('directions reject unless another app comes to the front', async () => {
    const business = {
      lat: 30.25,
      locationPrecision: 'address',
      lon: -97.75,
      tradeName: 'Bar',
    };
    await tab.page.evaluate(() => void (globalThis.open = () => {}));
    expect(await tab.call('openDirections', business)).toEqual({
      rejected: 'unavailable',
    });

    await tab.page.evaluate(() => {
      globalThis.open = (link) => {
        globalThis.link = link;
        globalThis.dispatchEvent(new Event('blur'));
      };
    });
    expect(await tab.call('openDirections', business)).toBeUndefined();
    expect(await tab.page.evaluate(() => globalThis.link)).toMatch(
      /^(geo|maps):.*30\.25,-97\.75/,
    );
  });

  test('with no share sheet, text is copied', async () => {
    await context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await tab.page.evaluate(() => delete globalThis.Navigator.prototype.share);

    expect(await tab.call('shareText', '7K2M9Q')).toBe('copied');
    expect(await tab.page.evaluate(() => navigator.clipboard.readText())).toBe(
      '7K2M9Q',
    );
  });

  test('an announcement is text in the live region', async () => {
    await tab.call('announce', '<b>Sent</b>');

    expect(await tab.page.locator('[aria-live]').textContent()).toBe(
      '<b>Sent</b>',
    );
  });

  test('a part of the date can be cleared and retyped without losing the rest', async () => {
    await tab.call('show', 'When');
    const input = tab.page.getByLabel('When');
    expect(await input.inputValue()).toBe('2027-01-05T21:30');

    await input.press('Backspace');
    await input.pressSequentially('02');

    expect(await input.inputValue()).toBe('2027-02-05T21:30');
    expect((await tab.call('reports')).at(-1)).toBe('2027-02-06T03:30:00.000Z');
  });

  test('a year can be typed digit by digit, and is no date until it is whole', async () => {
    await tab.call('show', 'When');
    const input = tab.page.getByLabel('When');

    await input.pressSequentially('1231202');
    expect((await tab.call('reports')).at(-1)).toBeNull();
    await tab.page.keyboard.type('6');

    expect(await input.inputValue()).toBe('2026-12-31T21:30');
    expect((await tab.call('reports')).at(-1)).toBe('2027-01-01T03:30:00.000Z');
  });
}
