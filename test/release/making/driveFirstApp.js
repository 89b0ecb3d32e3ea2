import path from 'node:path';
import { makePhoto } from '../../support/photos.js';

const load = (checkout, file) =>
  import(path.join(checkout, 'test/support', file));

async function describe(app, description) {
  await app.press('Gambling');
  await app.type('Description', description);
  await app.addPhoto(await makePhoto({ height: 12, width: 16 }));
  await app.until(async () =>
    (await app.storage())['draft:complaint']?.includes('.jpg'),
  );
}

async function writeAboutZephyr(app, steps, description) {
  await app.relaunch();
  await steps.searchFor(app, 'zephyr');
  await app.press(/^Zephyr Lounge, /);
  await app.see('Sale to a minor');
  await app.press('Report');
  await describe(app, description);
}

async function writeNamed(app, steps, description) {
  await app.relaunch();
  await steps.writeComplaint(app);
  await describe(app, description);
  await app.press('Report anonymously');
  await app.type('Your name', 'Ines Ibarra');
  await app.type('Phone', '(512) 555-0199');
  await app.press('Use my location');
  await app.see('Location added');
}

/** Searches, maps, files both kinds of report, and reads My Reports. */
async function doEverydayThings(app, steps, world, { authCode, email }) {
  await app.press('Search');
  await app.press('Near me');
  await app.see('Quill Spirits');
  await app.press('Map');
  await app.until(
    async () =>
      (await app.controlNames(/^Quill Spirits/)).length &&
      world.network.requests.some(
        ({ status, url }) => status && url.includes('/pins'),
      ),
  );

  await writeAboutZephyr(
    app,
    steps,
    'Sent: dice on the back table,\nfor cash.',
  );
  await app.press('Submit report');
  await app.see(steps.REF_CODE);
  await writeNamed(app, steps, 'Sent with a name: cards for money.');
  await app.press('Submit report');
  await app.see(steps.REF_CODE);

  await app.relaunch();
  await app.press('Breach of Peace');
  await steps.signIn({ app, world }, email);
  await steps.linkPermit(app, '700001', authCode);
  await steps.writeBreachReport(app);
  await app.press('Submit report');
  await app.see(`Submitted, confirmation e-mailed to ${email}`);
  await app.press('Go to My Reports');
  await app.see('Confirmation sent');
  await app.until(
    () =>
      world.network.requests.filter(
        ({ status, url }) => status && url.includes('/status'),
      ).length >= 2,
  );
}

/** Leaves a failed report, two queued ones and a draft of each kind. */
async function leaveThingsUndone(app, steps, { network }) {
  const onComplaints = (act) =>
    network.set((sent) => sent.url === '/complaints' && act(sent));
  const waitForTry = (text) =>
    app.until(() => network.requests.some(({ body }) => body.includes(text)));

  await app.relaunch();
  await app.press('Breach of Peace');
  await steps.writeBreachReport(app);

  await writeAboutZephyr(app, steps, 'Failed: the server refused this one.');
  onComplaints(({ body }) => void body.write('b9', body.indexOf('b700001')));
  await app.press('Submit report');
  await app.see('The server could not accept this report');

  onComplaints(({ body }) =>
    body.includes('Unheard') ? 'dropReply' : 'refuse',
  );
  await writeAboutZephyr(app, steps, 'Unheard: its reply was lost on the way.');
  await app.press('Submit report');
  await waitForTry('Unheard');
  await writeNamed(app, steps, 'Queued: it never reached the server.');
  await app.press('Submit report');
  await waitForTry('Queued');
  await writeAboutZephyr(app, steps, 'Draft: half written.');
}

/** Uses 0.1.0's browser build with that release's own test steps. Resolves to what it stored. */
export async function driveFirstApp(checkout, world, authCode) {
  const { openApp } = await load(checkout, 'drivers/browser.js');
  const steps = await load(checkout, 'steps.js');
  const app = await openApp(world.network.url);
  try {
    const email = 'dana@people.example';
    await doEverydayThings(app, steps, world, { authCode, email });
    await leaveThingsUndone(app, steps, world);
    return Object.entries(await app.storage())
      .sort()
      .map(([key, text]) => [key, JSON.parse(text)]);
  } finally {
    await app.close();
  }
}
