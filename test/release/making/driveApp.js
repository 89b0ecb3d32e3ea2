import { openApp } from '../../support/drivers/browser.js';
import { makePhoto } from '../../support/photos.js';
import * as steps from '../../support/steps.js';
import { addByCode } from '../../support/steps/followUp.js';

async function write(app, description) {
  await app.relaunch();
  await steps.searchFor(app, 'zephyr');
  await app.press(/^Zephyr Lounge, /);
  await app.press('Report');
  await app.press('Gambling');
  await app.type('Description', description);
  await app.addPhoto(await makePhoto({ height: 12, width: 16 }));
  await app.seeImage('Photo 1');
}

const saved = (app, text) =>
  app.until(
    async () => JSON.stringify(await app.storage()).includes(text),
    text,
  );

async function submit(app, text) {
  await app.press('Submit report');
  await app.until(async () => !(await app.storage())['draft:complaint']);
  await saved(app, text);
}

async function startAddition(app, row, text) {
  await app.relaunch();
  await app.press(/^My reports/);
  await app.press(row);
  await app.press(/^(Add details or photos|Answer)/);
  await app.type('What do you want to add?', text);
  await saved(app, text);
}

/** Signs in as an employee, files, and leaves a draft of a report and of an addendum. */
async function workAsEmployee(app, world, authCode) {
  await app.press('Breach of Peace');
  await steps.signIn({ app, world }, 'dana@people.example');
  await steps.linkPermit(app, '700001', authCode);
  await steps.writeBreachReport(app);
  await app.press('Submit report');
  await app.press('Go to My Reports');
  await app.see('Confirmation sent');
  await app.press(/^Zephyr Lounge/);
  await app.press(app.t('breach.addendum.add'));
  await app.type(app.t('breach.facts.policeCaseNo'), 'APD-27-0099');
  await saved(app, 'APD-27-0099');
  await app.relaunch();
  await app.press('Breach of Peace');
  await steps.writeBreachReport(app);
}

/** Leaves a violation report in each state. Its description begins with that state. */
async function report(app, { network }, { fields, refCode }) {
  await app.relaunch();
  await app.press(/^My reports/);
  await addByCode(app, refCode, fields.followUpKey);
  await app.press('Find the report');
  await app.see('Which door did they leave by?');

  await app.relaunch();
  await steps.writeComplaint(app, 'Sent: dice on the back table, for cash.');
  await app.press('Submit report');
  await app.see(steps.REF_CODE);

  const onPosts = (act) =>
    network.set(
      (sent) => /^\/complaints(\/messages)?$/.test(sent.url) && act(sent),
    );
  await write(app, 'Failed: the server refused this one.');
  onPosts(({ body }) => void body.write('b9', body.indexOf('b700001')));
  await submit(app, '"failed\\"');

  onPosts(({ body }) => (body.includes('Unheard') ? 'dropReply' : 'refuse'));
  await write(app, 'Unheard: its reply was lost on the way.');
  await submit(app, 'Unheard');
  await app.until(() =>
    network.requests.some(
      ({ fault, status }) => fault === 'dropReply' && status,
    ),
  );
  await write(app, 'Queued: it never reached the server.');
  await submit(app, 'Queued');
  await write(app, 'Secret: it is to leave no trace.');
  await app.press('Keep nothing on this phone');
  await submit(app, 'Secret');
  await write(app, 'Named: it waits its turn, with a name.');
  await app.press('Report anonymously');
  await app.type('Your name', 'Ines Ibarra');
  await app.type('Phone', '(512) 555-0199');
  await submit(app, 'Named');
  await write(app, 'Edited: as it was first submitted.');
  await submit(app, 'Edited');
  await app.press('Edit');
  await app.type(
    'Description',
    'Edited: half changed, and not submitted again.',
  );
  await saved(app, 'half changed');

  await startAddition(app, /^Corner Tap/, 'Addition: it is queued.');
  await app.press(app.t('followUp.addition.send'));
  await app.see(app.t('myReports.unsent.offline.title'));
  await startAddition(
    app,
    /^Report added by its code/,
    'Addition: half written.',
  );
  await write(app, 'Draft: half written.');
  await saved(app, 'Draft: half');
}

/** Uses the browser build. Resolves to what it stored, as `[key, value]`. */
export async function driveApp(world, authCode, asked) {
  // Tall enough for My Reports to draw every row.
  const viewport = { height: 4000, width: 390 };
  const app = await openApp(world.network.url, { viewport });
  try {
    await workAsEmployee(app, world, authCode);
    await report(app, world, asked);
    return Object.entries(await app.storage())
      .sort()
      .map(([key, text]) => [key, JSON.parse(text)]);
  } finally {
    await app.close();
  }
}
