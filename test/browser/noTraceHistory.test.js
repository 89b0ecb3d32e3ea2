import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { openArmadillo, REF_CODE, WHAT_I_SAW } from '../support/steps.js';
import { allOnDevice } from '../support/steps/followUp.js';

describeJourney('a browser’s history, after a "Keep nothing" report', () => {
  const scene = freshStart();

  test('neither Back nor Forward leads to its business, its text or its code', async () => {
    const { app } = scene;
    await openArmadillo(app);
    await app.press('Report');
    await app.press('Human trafficking');
    await app.type('Description', WHAT_I_SAW);
    await app.press('Submit report');
    const refCode = await app.see(REF_CODE);
    const traces = new RegExp(`armadillo|teenagers|${refCode}`, 'i');

    await app.page.goBack();
    await app.press('Leave and forget');
    await app.gone(refCode);
    for (const move of Array(4).fill('goForward')) {
      await app.page[move]();
      await app.page.waitForTimeout(200);
      expect(await app.page.content()).not.toMatch(traces);
    }
    expect(await allOnDevice(app)).not.toMatch(traces);
  });
});
