import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import * as picker from 'react-native-image-picker';
import { freshStart } from '../../test/support/freshStart.js';
import { phone } from '../../test/support/phone/index.js';
import {
  openArmadillo,
  REF_CODE,
  SEARCH_BOX,
  searchFor,
  WHAT_I_SAW,
  writeComplaint,
} from '../../test/support/steps.js';
import * as wording from '../src/components/wording.js';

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

test('killed behind the camera, the app opens on the form', async () => {
  const { app } = scene;
  const camera = jest
    .spyOn(picker, 'launchCamera')
    .mockReturnValue(new Promise(() => {}));
  await writeComplaint(app);
  await app.press('Take photo');
  await app.until(() => camera.mock.calls.length);
  await app.relaunch();
  camera.mockRestore();
  expect(await app.valueOf('Description')).toBe(WHAT_I_SAW);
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
