import { readFileSync } from 'node:fs';
import { ORIGIN } from './adapterPage.js';

const PINS = [
  {
    address: '1 Elm St',
    id: 'a',
    lat: 30.25,
    lon: -97.76,
    tradeName: 'Anchor',
  },
  {
    address: '2 Oak St',
    id: 'b',
    lat: 30.26,
    lon: -97.74,
    tradeName: 'Barrel',
  },
];

const middleOf = ({ height, width, x, y }) => ({
  x: x + width / 2,
  y: y + height / 2,
});

export default function outlineMapTests(tab) {
  const button = (name) => tab.page.getByRole('button', { name });

  /** Where Anchor is, and how far right of it Barrel is. */
  async function layout() {
    await tab.page.evaluate(
      () => new Promise(globalThis.requestAnimationFrame),
    );
    await tab.page.evaluate(
      () => new Promise(globalThis.requestAnimationFrame),
    );
    const a = middleOf(await button('Anchor').boundingBox());
    const b = middleOf(await button('Barrel').boundingBox());
    return { ...a, spread: b.x - a.x };
  }

  beforeEach(async () => {
    await tab.call('show', 'BusinessMap', { pins: PINS });
    await button('Anchor').waitFor();
  });

  test('a click selects a pin and lifts it clear of a card, and one beside it selects none', async () => {
    await button('Anchor, 1 Elm St').click();
    expect((await layout()).y).toBeCloseTo(700 * 0.35, 0);
    await tab.page.mouse.click(100, 600);

    expect(await tab.call('reports')).toEqual([['a'], []]);
  });

  test('a drag that starts on a pin pans, and selects nothing', async () => {
    const before = await layout();
    const { mouse } = tab.page;

    await mouse.move(before.x, before.y);
    await mouse.down();
    await mouse.move(before.x + 30, before.y + 120, { steps: 6 });
    await mouse.up();

    const after = await layout();
    expect(after.x - before.x).toBeCloseTo(30, 0);
    expect(after.y - before.y).toBeCloseTo(120, 0);
    expect(await tab.call('reports')).toEqual([]);
  });

  test('the wheel zooms around the pointer', async () => {
    const before = await layout();

    await tab.page.mouse.move(before.x, before.y);
    await tab.page.mouse.wheel(0, 200);
    await tab.page.getByText(/^1 mi$/).waitFor();

    const after = await layout();
    expect(after.spread).toBeCloseTo(before.spread / 2, 0);
    expect(Math.abs(after.x - before.x)).toBeLessThan(1);
  });

  test('a pinch zooms by as much as the fingers close', async () => {
    const before = await layout();
    const session = await tab.page.context().newCDPSession(tab.page);
    const touch = (type, gap) =>
      session.send('Input.dispatchTouchEvent', {
        touchPoints: gap
          ? [-1, 1].map((side) => ({ x: 195 + (side * gap) / 2, y: 520 }))
          : [],
        type,
      });

    await touch('touchStart', 240);
    for (const gap of [200, 160, 120]) await touch('touchMove', gap);
    await touch('touchEnd');

    expect((await layout()).spread).toBeCloseTo(before.spread / 2, 0);
    expect(await tab.call('reports')).toEqual([]);
  });

  test('the buttons and the keyboard zoom, pan, select and reset', async () => {
    const before = await layout();

    await button('Zoom out').click();
    expect((await layout()).spread).toBeCloseTo(before.spread / 2, 0);
    await button('Reset the view').click();
    await tab.page.getByRole('group').press('ArrowUp');
    expect((await layout()).y - before.y).toBeCloseTo(80, 0);
    await button('Barrel').press('Enter');

    expect(await tab.call('reports')).toEqual([['b']]);
  });

  test('it is accessible, and asks no other host for anything', async () => {
    await tab.page.evaluate(
      readFileSync('node_modules/axe-core/axe.min.js', 'utf8'),
    );
    const { violations } = await tab.page.evaluate(() =>
      globalThis.axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      }),
    );

    expect(violations).toEqual([]);
    for (const each of await tab.page.getByRole('button').all()) {
      expect(await each.boundingBox()).toMatchObject({ height: 44, width: 44 });
    }
    expect(tab.requested.filter(({ origin }) => origin !== ORIGIN)).toEqual([]);
  });
}
