import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { searchFor } from '../support/steps.js';

// More than one reply has pins for. The two in Dallas are a mile apart.
const ZIPS = [
  ['Dallas,TX,75201', 300],
  ['Dallas,TX,75204', 200],
  ['El Paso,TX,79901', 90],
  ['Austin,TX,78701', 10],
];

describeJourney('a search with very many results', () => {
  const scene = freshStart();

  test('the map accounts for all of them, zooming parts them, and Near me groups them by ZIP', async () => {
    const { app, world } = scene;
    const rows = ZIPS.flatMap(([place, count]) => Array(count).fill(place)).map(
      (place, n) =>
        `${n + 1},MB,Active,ROADHOUSE ${n},OWNER ${n},${n} ELM ST,${place}`,
    );
    await world.importLicenses(rows);

    await searchFor(app, 'roadhouse');
    await app.see('600 businesses');
    await app.press('Map');
    await app.press('500 businesses, zoom in');
    await app.press('200 businesses at one spot');
    await app.see(/^200 businesses here/);
    await app.press(/^Roadhouse 300, 300 Elm St/);
    await app.see('Owner 300');

    await app.press('Back');
    await app.press('Clear search');
    await app.press('List');
    await app.press('Near me');
    await app.see(/^These places are known only to their ZIP code/);
    await app.see('Somewhere in ZIP 78701');
    await app.see('about 1 mi away');
  });
});
