import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform, RefreshControl } from 'react-native';
import { freshStart } from '../../support/freshStart.js';
import { phone } from '../../support/phone/index.js';
import { makePhoto, metadataOf } from '../../support/photos.js';
import {
  openArmadillo,
  REF_CODE,
  SEARCH_BOX,
  searchFor,
  WHAT_I_SAW,
  writeComplaint,
} from '../../support/steps.js';
import { reviewerOf } from '../../support/steps/followUp.js';
import * as wording from '../../../app/src/components/wording.js';

// Journeys that turn on what only a phone does.

const scene = freshStart();

test('when no maps app opens, the address is shown to copy', async () => {
  phone.removeMapsApp();
  await openArmadillo(scene.app);
  await scene.app.press('Directions');
  await scene.app.see(/^No maps app opened/);
  await scene.app.see('412 Jackalope St, Austin, TX 78701');
});

test('a report goes out while NetInfo wrongly says offline', async () => {
  await writeComplaint(scene.app);
  act(() => phone.setOnline(true, { reported: false }));
  await scene.app.press('Submit report');
  expect(await scene.app.see(REF_CODE)).toHaveLength(8);
  expect(phone.locationRequests()).toBe(0);
});

test('the queue is sent on return to the foreground', async () => {
  const { app, world } = scene;
  await writeComplaint(app);
  world.network.set('refuse');
  await app.press('Submit report');
  await app.see('Will send when online');

  act(() => phone.setForeground(false));
  world.network.set('pass');
  const tries = () =>
    phone.requests().filter(({ url }) => url.endsWith('/complaints')).length;
  const before = tries();
  await act(async () => {
    phone.setForeground(true);
    await new Promise((resolve) => setTimeout(resolve, 50));
  });
  expect(tries()).toBeGreaterThan(before);
  await app.see('Report submitted');
});

describe('on Android, killed behind the camera', () => {
  const onAndroid = Platform.OS === 'android' ? test : test.skip;

  async function dieBehindCamera(bytes) {
    phone.loseCameraResult();
    phone.offerPhotos(bytes);
    await scene.app.press('Take photo');
    await scene.app.until(() =>
      phone.cacheFiles().some((file) => file.endsWith('.jpg')),
    );
    await scene.app.relaunch();
  }

  onAndroid('the app opens on the form, with the photo cleaned', async () => {
    const { app } = scene;
    await writeComplaint(app);
    await dieBehindCamera(await makePhoto());

    await app.see(/Your report is back, with that photo/);
    await app.seeImage('Photo 1');
    expect(await app.valueOf('Description')).toBe(WHAT_I_SAW);
    expect(phone.cacheFiles()).toEqual([]);
    expect(await metadataOf(phone.documentFiles()[0])).toEqual([]);
  });

  onAndroid('the form says so if no photo was taken', async () => {
    await writeComplaint(scene.app);
    await dieBehindCamera(Buffer.alloc(0));

    await scene.app.see(/Your report is back, but add that photo again/);
    expect(phone.cacheFiles()).toEqual([]);
  });

  onAndroid(
    'the photo of an unsaved form is deleted, with a word',
    async () => {
      await writeComplaint(scene.app);
      await scene.app.press('Keep nothing on this phone');
      await dieBehindCamera(await makePhoto());

      await scene.app.see(/so that photo was deleted/);
      expect([...phone.cacheFiles(), ...phone.documentFiles()]).toEqual([]);
    },
  );
});

test('a form that is only in memory outlives the activity, and is still sent', async () => {
  const { app } = scene;
  await writeComplaint(app);
  await app.press('Keep nothing on this phone');
  await app.addPhoto(await makePhoto());
  await app.remount();

  await app.seeImage('Photo 1');
  expect(await app.valueOf('Description')).toBe(WHAT_I_SAW);
  await app.press('Submit report');
  await app.see(REF_CODE);
});

test('with "Keep nothing" on, the keyboard is asked not to learn, and the form says that it may', async () => {
  const { app } = scene;
  const corrects = () => screen.getByLabelText('Description').props.autoCorrect;
  await writeComplaint(app);
  expect(corrects()).toBeUndefined();
  await app.press('Keep nothing on this phone');
  await app.see(/keyboard may still learn/);
  expect(corrects()).toBe(false);
});

test('a report’s page refreshes on return to the app, and on a pull', async () => {
  const { app, world } = scene;
  await writeComplaint(app);
  await app.press('Submit report');
  const reviewer = await reviewerOf(world, await app.see(REF_CODE));
  await app.press('Go to My Reports');
  await app.press(/^Corner Tap/);
  await app.see(/^No messages yet/);

  act(() => phone.setForeground(false));
  await reviewer.ask('Which night?');
  act(() => phone.setForeground(true));
  await app.see('Which night?');

  await reviewer.ask('Which door?');
  const { props } = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(props.onRefresh);
  await app.see('Which door?');
});

test('Submit does not drop a position that is still being found', async () => {
  const { app, world } = scene;
  phone.stallLocation();
  await writeComplaint(app);
  await app.press('Use my location');
  await app.press('Submit report');
  await app.see(/^Your location is still being found/);
  expect(world.sent('/complaints')).toEqual([]);

  await app.press('Skip location');
  await app.press('Submit report');
  await app.see(REF_CODE);
});

test('an approximate position is not taken for the place', async () => {
  phone.setPosition({ accuracy: 2000, lat: 30.25, lon: -97.75 });
  await writeComplaint(scene.app);
  await scene.app.press('Use my location');
  await scene.app.see(/only an approximate location/);
  expect(phone.storage()['draft:complaint']).not.toContain('-97.75');
});

test('each photo that is left out is counted, with its cause', async () => {
  const good = await makePhoto();
  await writeComplaint(scene.app);
  phone.offerPhotos(good, Buffer.from('text'), good, good, good);
  await scene.app.press('Choose photo');

  await scene.app.seeImage('Photo 3');
  await scene.app.see('2 photos were not added');
  await scene.app.see(/could not be read as a photo.*room for 3 photos/);
});

test('the emergency number and the hotline open the phone’s own apps', async () => {
  await writeComplaint(scene.app);
  await scene.app.press('Human trafficking');
  for (const name of [/call 911/, /Call 1-888-373-7888/, /Text 233733/]) {
    await act(async () => fireEvent.press(screen.getByRole('link', { name })));
  }
  expect(phone.openedLinks()).toEqual([
    'tel:911',
    'tel:18883737888',
    'sms:233733',
  ]);
});

test('"Is this safe?" says who sees a report arrive, and links the privacy notice', async () => {
  const { app, world } = scene;
  await app.press('Report a Violation');
  await app.press('Is this safe?');
  await app.see(/can see a report arrive/);
  await app.press('Privacy notice');
  expect(phone.openedLinks()).toEqual([`${world.network.url}/privacy?lang=en`]);
});

test('a denied camera shows the way to the settings', async () => {
  phone.denyCamera();
  await writeComplaint(scene.app);
  await scene.app.press('Take photo');
  await scene.app.see(/^The camera is off for this app/);
  expect(scene.app.controlNames('Open settings')).toHaveLength(1);
});

test('the picked time travels with its offset', async () => {
  const { app, world } = scene;
  const moment = new Date(Math.floor(Date.now() / 60_000 - 3000) * 60_000);
  await writeComplaint(app);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Date and time'), 'change', {
      nativeEvent: { timestamp: moment.getTime() },
    });
  } else {
    phone.offerDateTime(moment);
    await app.press(/^Date and time: date/);
    await app.press(/^Date and time: time/);
  }
  await app.press('Submit report');
  await app.see(REF_CODE);

  const [, sent] = /name="occurredAt"\s+(\S+)/.exec(
    world.sent('/complaints')[0].body,
  );
  expect(sent).toMatch(/[+-]\d\d:\d\d$/);
  expect(sent.slice(0, 16)).toBe(dayjs(moment).format('YYYY-MM-DDTHH:mm'));
});

test('a keystroke renders no result row again', async () => {
  const { app } = scene;
  const rowRenders = jest.spyOn(wording, 'formatDistance');
  await searchFor(app, 'waco');
  await app.see(/businesses in Waco$/);
  await app.see(/, Waco$/);
  expect(rowRenders).toHaveBeenCalled();

  const box = screen.getByLabelText(SEARCH_BOX);
  rowRenders.mockClear();
  fireEvent.changeText(box, 'waco b');
  expect(box.props.value).toBe('waco b');
  expect(rowRenders).not.toHaveBeenCalled();
});
