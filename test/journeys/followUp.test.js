import { describeJourney } from 'journey-driver';
import { DAY_MS, texasDay } from '../../rules/time.js';
import { freshStart } from '../support/freshStart.js';
import { makePhoto, metadataOf } from '../support/photos.js';
import { REF_CODE, writeComplaint } from '../support/steps.js';
import {
  addByCode,
  allOnDevice,
  FOLLOW_UP_KEY,
  QUESTION,
  reviewerOf,
} from '../support/steps/followUp.js';

const ANSWER = 'By the kitchen door, at about eleven.';

async function fileOne(app) {
  await writeComplaint(app);
  await app.press(app.t('common.submitReport'));
  const refCode = await app.see(REF_CODE);
  await app.press(app.t('followUp.showKey'));
  return { key: await app.see(FOLLOW_UP_KEY), refCode };
}

describeJourney('coming back, in Spanish', () => {
  const scene = freshStart({ language: 'es' });

  test('a question is marked, answered offline with a photo, and the outcome is told', async () => {
    const { app, world } = scene;
    const { t } = app;
    const { refCode } = await fileOne(app);
    const reviewer = await reviewerOf(world, refCode);
    await reviewer.ask();
    await app.relaunch();
    await app.press('Mis reportes. Mensaje nuevo');
    await app.see('Mensaje nuevo');
    await app.press(t('myReports.unread.read'));
    await app.see(QUESTION);

    await app.press(t('followUp.actions.answer'));
    await app.type(t('followUp.addition.label'), ANSWER);
    await app.addPhoto(await makePhoto());
    await app.seeImage(/^Foto 1/);
    await app.press(t('common.back'));
    await app.press(t('followUp.actions.continue'));
    expect(await app.valueOf(t('followUp.addition.label'))).toBe(ANSWER);
    world.network.set('dropReply');
    await app.press(t('followUp.addition.send'));
    await app.see(t('myReports.unsent.offline.title'));

    await app.relaunch(() => world.network.set('pass'));
    await app.until(() =>
      world.sent('/complaints/messages').some(({ status }) => status === 200),
    );
    const answers = (await reviewer.history()).filter((event) =>
      JSON.stringify(event).includes(ANSWER),
    );
    expect(answers).toHaveLength(1);
    const [{ jpeg }, ...more] = world.sql('select jpeg from photos');
    expect([await metadataOf(jpeg), more]).toEqual([[], []]);

    await reviewer.change({ outcome: 'action_taken', status: 'closed' });
    await app.press(/^Mis reportes/);
    await app.press(/^Corner Tap/);
    await app.see('La agencia tomó medidas.');
    await app.see(t('followUp.youAdded'));
    expect(await app.texts('Mensaje nuevo')).toEqual([]);
    expect(await allOnDevice(app)).not.toMatch(/kitchen|Which door|\.jpg/);
  });
});

describeJourney('coming back', () => {
  const scene = freshStart();

  test('on another phone, the code gives the status and the key gives the rest', async () => {
    const { app, world } = scene;
    const { key, refCode } = await fileOne(app);
    const reviewer = await reviewerOf(world, refCode);
    await reviewer.ask();
    await reviewer.change({ outcome: 'spam', status: 'closed' });
    await app.press('Go to My Reports');
    await app.press(`Remove ${refCode}`);
    await app.press('Remove it');
    await app.see('No reports yet');

    await addByCode(app, 'ZZZZ9999');
    await app.press('Find the report');
    await app.see(/^No violation report has that code/);
    await app.type('Reference code', ` ${refCode.toLowerCase()}\u200b`);
    await app.press('Find the report');
    await app.see('The agency has finished with this report.');
    await app.see('Trial: reached no regulator');
    expect(
      await app.texts(/^Which door|^Received|^Under review|, 20\d\d/),
    ).toEqual([]);

    await app.press('Enter the key');
    await app.type('Follow-up key', 'AAAA-BBBB-CCCC-DDDD');
    await app.press('Find the report');
    await app.see(/^That key does not go with this code/);
    await app.type('Follow-up key', key.toLowerCase());
    await app.press('Find the report');
    await app.see(QUESTION);
    expect(await app.texts(/spam/i)).toEqual([]);
    const keys = Object.keys(await app.storage());
    expect(keys.filter((name) => name.startsWith('complaint:'))).toHaveLength(
      1,
    );
  });

  test('"Keep nothing" for a listed code asks before it loses the key that was not typed', async () => {
    const { app } = scene;
    const { key, refCode } = await fileOne(app);
    await app.press('Go to My Reports');
    await addByCode(app, refCode);
    await app.press('Keep nothing on this phone');
    await app.press('Find the report');
    await app.see(key);
    await app.press('Back');
    await app.press('Leave and forget');
    await app.see('No reports yet');
  });

  test('Remove says that an unsent addition goes with the report', async () => {
    const { app, world } = scene;
    const { refCode } = await fileOne(app);
    await app.press('Go to My Reports');
    await app.press(/^Corner Tap/);
    await app.press('Add details or photos');
    await app.type('What do you want to add?', ANSWER);
    world.network.set('refuse');
    await app.press('Send');
    await app.see('Will send when online');
    await app.press(`Remove ${refCode}`);
    await app.see(/stays filed.*is not sent yet will be deleted\.$/);
  });

  test('a report that the server has lost says so, and can be made again', async () => {
    const { app, world } = scene;
    const { refCode } = await fileOne(app);
    world.sql("update cases set ref_code = 'ZZZZ9999'");
    await app.press('Go to My Reports');
    await app.see('The server does not have this report');
    expect(await app.texts('Submitted')).toEqual([]);

    await app.press('Report again');
    expect(await app.valueOf('Name of the place')).toBe('Corner Tap');
    await app.press('Back');
    world.sql('update cases set ref_code = ?', refCode);
    await app.press('Refresh');
    await app.see('Submitted');
  });

  test('an unsent addition to a report that the server has lost can be seen and removed', async () => {
    const { app, world } = scene;
    await fileOne(app);
    await app.press('Go to My Reports');
    await app.press(/^Corner Tap/);
    await app.press('Add details or photos');
    await app.type('What do you want to add?', ANSWER);
    world.sql("update cases set ref_code = 'ZZZZ9999'");
    await app.press('Send');
    await app.see('The server does not have this report');
    await app.see('The server could not accept it');
    await app.press(/^Remove$/);
    await app.press('Remove it');
    await app.until(async () => !(await allOnDevice(app)).includes('kitchen'));
  });

  test('a purged report says that it was erased, and keeps its outcome', async () => {
    const { app, world } = scene;
    const reviewer = await reviewerOf(world, (await fileOne(app)).refCode);
    await reviewer.change({ outcome: 'action_taken', status: 'closed' });
    await world.server.run('purge', '--before', texasDay(Date.now() + DAY_MS));
    await app.press('Go to My Reports');
    await app.press(/^Corner Tap/);
    await app.see(/the agency has since erased it/);
    await app.see('The agency took action.');
    expect(await app.controlNames('Add details or photos')).toEqual([]);
  });

  test('"Offline" goes by itself once the server answers again', async () => {
    const { app, world } = scene;
    await fileOne(app);
    world.network.set('refuse');
    await app.press('Go to My Reports');
    await app.see('Offline');
    world.network.set('pass');
    await app.gone('Offline');
  });
});
