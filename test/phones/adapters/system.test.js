import { announce } from '../../../app/src/device/announce.js';
import { watchForeground } from '../../../app/src/device/foreground.js';
import { shareText } from '../../../app/src/device/sharing.js';
import { reportId } from '../../../rules/incidents.js';
import { phone } from '../../support/phone/index.js';

beforeEach(phone.reset);

test('ids are distinct UUIDs where there is no crypto, as in Hermes', () => {
  const nodeCrypto = globalThis.crypto;
  delete globalThis.crypto;
  globalThis.RN$Bridgeless = true;
  const { newId } = jest.requireActual('../../../app/src/device/ids.js');
  const ids = [newId(), newId()];
  const { randomUUID } = globalThis.crypto;
  delete globalThis.RN$Bridgeless;
  globalThis.crypto = nodeCrypto;

  expect(randomUUID).toBeUndefined();
  expect(new Set(ids.map((id) => reportId.parse(id))).size).toBe(2);
});

test('leaving and returning are reported until the watch ends', () => {
  const seen = [];
  const stop = watchForeground((isActive) => seen.push(isActive));

  phone.setForeground(false);
  phone.setForeground(true);
  stop();
  phone.setForeground(false);

  expect(seen).toEqual([false, true]);
});

test('text goes to the share sheet', async () => {
  expect(await shareText('Code 7K2M9Q')).toBe('shared');
  expect(phone.sharedTexts()).toEqual(['Code 7K2M9Q']);
});

test('text goes to the screen reader', () => {
  announce('Report sent');

  expect(phone.announcements()).toEqual(['Report sent']);
});
