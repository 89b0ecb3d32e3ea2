import { currentPosition } from '../../../app/src/device/location.js';
import { phone } from '../../support/phone/index.js';

beforeEach(phone.reset);

test('a position comes indoors, where a precise fix would time out', async () => {
  phone.setPosition({ lat: 31.76, lon: -106.49 });

  expect(await currentPosition()).toEqual({
    accuracy: 60,
    lat: 31.76,
    lon: -106.49,
  });
});

test('a refusal is told apart from location being off', async () => {
  phone.denyLocation();
  await expect(currentPosition()).rejects.toMatchObject({ code: 'denied' });

  phone.turnLocationOff();
  await expect(currentPosition()).rejects.toMatchObject({
    code: 'unavailable',
  });
});
