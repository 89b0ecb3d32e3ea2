import { codeFrom } from '../support/authenticator.js';
import { describeInChromium } from '../support/chromium.js';
import { deskScene } from './deskScene.js';

const EMAIL = 'pat@commission.example';
const CODE = 'Code from the authenticator app';

describeInChromium('the desk’s second factor', () => {
  const scene = deskScene();

  async function give(code) {
    await scene.desk.type(CODE, code);
    await scene.desk.page.keyboard.press('Enter');
  }

  test('is set up at the first sign-in, and asked for at the next', async () => {
    const { desk, world } = scene;
    await world.server.run('reviewer', 'add', EMAIL);
    await desk.giveMailedCode(EMAIL);
    await desk.role('img', 'QR code for an authenticator app').waitFor();
    const key = await desk.page.getByText(/^(\w{4} ){7}\w{4}$/).textContent();
    const uri = `otpauth://totp/desk?secret=${key.replaceAll(' ', '')}`;
    await give(codeFrom(uri, 9));
    await desk.see('That code is wrong');
    await give(codeFrom(uri));
    await desk.rows.first().waitFor();
    await desk.page.reload();
    await desk.rows.first().waitFor();

    await desk.press('Sign out');
    await desk.giveMailedCode(EMAIL);
    await desk.see('Open your authenticator app');
    expect(await desk.rows.count()).toBe(0);
    await give(codeFrom(uri, 1));
    await desk.rows.first().waitFor();
    const { items } = await desk.admin('complaints');
    expect(items.length).toBeGreaterThan(0);
  });
});
