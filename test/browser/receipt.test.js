import { writeAsEmployee } from '../support/breachScenes.js';
import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { REF_CODE, writeComplaint } from '../support/steps.js';
import { FOLLOW_UP_KEY } from '../support/steps/followUp.js';

const viewport = { height: 568, width: 320 };

describeInChromium('a receipt on a small phone, in Spanish', () => {
  const scene = freshStart({ language: 'es', viewport });

  async function expectInView(text) {
    const shown = scene.app.page.getByText(text).filter({ visible: true });
    const { height, y } = await shown.boundingBox();
    expect(y + height).toBeLessThan(viewport.height);
  }

  test('a code and key that are shown only once need no scrolling', async () => {
    const { app } = scene;
    await writeComplaint(app);
    await app.press(app.t('safety.keepNothing.label'));
    await app.press(app.t('common.submitReport'));
    await expectInView(REF_CODE);
    await expectInView(FOLLOW_UP_KEY);
  });

  test('nor does the code of a breach of peace report', async () => {
    const { app } = scene;
    await writeAsEmployee(scene);
    await app.press(app.t('common.submitReport'));
    await expectInView(REF_CODE);
  });
});
