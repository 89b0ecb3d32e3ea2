import { makePhoto } from '../photos.js';
import { REF_CODE, writeComplaint } from '../steps.js';
import { addByCode, reviewerOf } from '../steps/followUp.js';

/** From Submit on: receipts, My Reports and a report's page. */
export default async function reporting({ app, world }, visit) {
  const press = (key, params) => app.press(app.t(key, params));
  const see = (key) => app.see(app.t(key));
  const openMyReports = () =>
    app.press(new RegExp(`^${app.t('common.titles.myReports')}`, 'i'));

  await openMyReports();
  await see('myReports.empty.title');
  await visit('my-reports-empty');
  await addByCode(app, 'ZZZZ9999');
  await press('followUp.byCode.submit');
  await see('followUp.byCode.unknownCode');
  await visit('add-by-code');
  await press('common.back');
  await press('common.back');

  await writeComplaint(app);
  await press('common.submitReport');
  const reviewer = await reviewerOf(world, await app.see(REF_CODE));
  await press('followUp.showKey');
  await visit('receipt');
  await reviewer.change({ status: 'under_review' });
  await reviewer.ask();
  await press('myReports.goThere');
  await see('followUp.newMessage');
  await visit('my-reports');
  await app.press(/^Corner Tap/);
  await see('followUp.meanings.under_review');
  await visit('my-report');
  await press('followUp.actions.answer');
  await app.addPhoto(await makePhoto());
  await app.seeImage(/ 1/);
  await visit('addition');
  world.network.set('unavailable');
  await press('followUp.addition.send');
  await see('myReports.unsent.server.title');
  await visit('addition-queued');
  world.network.set('pass');
  await press('common.tryAgain');
  await see('followUp.youAdded');
  await press('common.back');
  await press('common.back');
  await reviewer.ask();
  await app.relaunch();
  await app.until(
    async () =>
      (await app.controlNames(new RegExp(app.t('followUp.newMessage')))).length,
  );
  await visit('home-message');

  await writeComplaint(app);
  await press('safety.keepNothing.label');
  await press('common.submitReport');
  await see('followUp.shownOnce.title');
  await visit('receipt-private');
  await press('common.done');
  await visit('receipt-leave');
  await press('safety.leave.code.yes');

  await writeComplaint(app);
  world.network.set('refuse');
  await press('common.submitReport');
  await see('myReports.unsent.offline.title');
  await visit('receipt-queued');
  await press('myReports.goThere');
  await see('common.offline');
  await visit('my-reports-offline');
  await press('myReports.remove.place', { place: 'Corner Tap' });
  await visit('question');
  await press('common.cancel');
  await press('common.back');
  await visit('home-queued');
}
