import storage from '../../../app/src/device/storage.js';
import { phone } from '../../support/phone/index.js';

beforeEach(phone.reset);

test('values come back as they were saved, and a missing one is null', async () => {
  await storage.set('draft', { anonymous: false, text: 'Peña’s 🍺' });

  expect(await storage.get('draft')).toEqual({
    anonymous: false,
    text: 'Peña’s 🍺',
  });
  expect(await storage.get('other')).toBeNull();
});

test('entries are listed by prefix and removed together', async () => {
  await storage.set('report:b', 2);
  await storage.set('report:a', 1);
  await storage.set('token', 3);
  expect(await storage.entries('report:')).toEqual([
    ['report:a', 1],
    ['report:b', 2],
  ]);

  await storage.remove('report:a', 'report:b');
  await storage.remove();

  expect(await storage.entries('report:')).toEqual([]);
  expect(phone.storage()).toEqual({ token: '3' });
});

test('a failed save rejects', async () => {
  phone.setStorageFull(true);

  await expect(storage.set('draft', {})).rejects.toThrow('full');
});
