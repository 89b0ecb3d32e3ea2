import assert from 'node:assert/strict';
import { DEMO_REVIEWER_EMAIL } from '../../server/sample/demo.js';
import { call } from '../support/http.js';
import { refuseRawKeys } from '../support/rawKeys.js';

/** The desk in a new laptop-sized window, before sign-in. */
export async function openDesk(browser, world, options) {
  const context = await browser.newContext({
    timezoneId: 'America/Chicago',
    viewport: { height: 768, width: 1366 },
    ...options,
  });
  await context.addInitScript(() => {
    globalThis.prints = 0;
    globalThis.print = () => (globalThis.prints += 1);
  });
  await refuseRawKeys(context);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error));

  const role = (kind, name, within = page) =>
    within.getByRole(kind, { exact: true, name });
  const dialog = page.getByRole('dialog').last();
  const pane = role('region', 'Open report');
  const rows = role('table', 'Reports').locator('tbody tr');
  const press = (name, within) => role('button', name, within).click();
  const type = (label, text) =>
    page.getByLabel(label, { exact: true }).fill(text);
  const see = (text, within = page.locator('.desk, dialog')) =>
    within.getByText(text).filter({ visible: true }).first().waitFor();
  const token = async () =>
    JSON.parse(await page.evaluate(() => sessionStorage['desk.session'])).token;
  const opened = (refCode) => role('group', `Report ${refCode}`).waitFor();

  /** Calls /admin with this window's sign-in. Resolves to the reply's body. */
  async function admin(path, request) {
    const url = `${world.server.url}/admin/${path}`;
    return (await call(url, { token: await token(), ...request })).body;
  }

  async function giveMailedCode(email) {
    if (page.url() === 'about:blank') {
      await page.goto(`${world.network.url}/desk`);
    }
    const earlier = new Set(world.mail.messages);
    await page.getByRole('textbox').fill(email);
    await page.keyboard.press('Enter');
    const { subject } = await world.mail.waitFor(
      email,
      (message) => !earlier.has(message) && /\d{6}/.test(message.subject),
    );
    await see('Check your e-mail');
    await page.getByRole('textbox').fill(/\d{6}/.exec(subject)[0]);
    await page.keyboard.press('Enter');
  }

  return {
    admin,
    /** Presses a button of the dialog, which then closes. */
    async answer(name) {
      const asking = await dialog.elementHandle();
      await press(name, dialog);
      await asking.waitForElementState('hidden');
    },
    asksBeforeReload: () =>
      page.evaluate(
        () =>
          !globalThis.dispatchEvent(
            new Event('beforeunload', { cancelable: true }),
          ),
      ),
    /** Opens a dialog by its key, and gives the answer with this number. */
    async choose(key, number) {
      await page.keyboard.press(key);
      const asking = await dialog.elementHandle();
      await page.keyboard.press(String(number));
      await page.keyboard.press('Enter');
      await asking.waitForElementState('hidden');
    },
    async close() {
      await context.close();
      assert.deepEqual(crashes, []);
    },
    dialog,
    /** Searches for a report, which then opens. */
    async find(refCode, typed = refCode) {
      await type('Search reports', typed);
      await see('1–1 of 1');
      await opened(refCode);
      await page.keyboard.press('Enter');
    },
    giveMailedCode,
    go: (name) => page.getByRole('navigation').getByText(name).click(),
    listed: async (query) => (await admin(`reports?${query}`)).items,
    opened,
    page,
    pane,
    press,
    /** Opens the desk with a sign-in that was made elsewhere. */
    async resume(email, token) {
      await page.goto(`${world.network.url}/desk`);
      await page.evaluate(
        (kept) => sessionStorage.setItem('desk.session', JSON.stringify(kept)),
        { activeAt: Date.now(), email, token },
      );
      await page.reload();
      await role('region', 'Reports').waitFor();
    },
    role,
    rows,
    see,
    async signIn(email = DEMO_REVIEWER_EMAIL) {
      await giveMailedCode(email);
      await page.getByText(email).or(pane).first().waitFor();
      await page.getByText('Check your e-mail').waitFor({ state: 'hidden' });
    },
    token,
    /** Does what a browser's translation does: each text becomes a <font>. */
    translate: () =>
      page.evaluate(() => {
        const { document, NodeFilter } = globalThis;
        const walker = document.createTreeWalker(
          document.body,
          NodeFilter.SHOW_TEXT,
        );
        const texts = [];
        while (walker.nextNode()) texts.push(walker.currentNode);
        for (const text of texts) {
          const font = document.createElement('font');
          font.textContent = text.data;
          text.replaceWith(font);
        }
      }),
    type,
    /** Opens the note (n) or the message (m), and types in it. */
    async write(key, text) {
      await page.keyboard.press(key);
      await pane.getByRole('textbox').fill(text);
    },
  };
}
