import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { complaintForm, newComplaint } from '../../test/support/complaints.js';
import { call } from '../../test/support/http.js';
import { phone } from '../../test/support/phone/index.js';
import { makePhoto } from '../../test/support/photos.js';
import { startWorld } from '../../test/support/world.js';
import { copiesOf, file, launch } from './complaintsOnAPhone.js';

let world;
beforeAll(async () => {
  world = await startWorld({
    NODE_OPTIONS: '--import ./test/support/fullDisk.js',
    RATE_LIMIT_PER_MINUTE: '10000',
  });
});
afterAll(() => world.stop());
beforeEach(() => phone.reset());
afterEach(() => jest.restoreAllMocks());

test('with no room for photos, the words go now and the photos follow, even if Edit finds the report filed', async () => {
  const complaints = await launch(world);
  const { outbox, saved } = complaints;
  const photo = await makePhoto();
  const ids = [];
  for (const fault of ['pass', 'dropReply']) {
    const { description, id } = await file(complaints, { photo });
    expect(outbox.sender.reasonFor(id)).toBe('noRoom');
    world.network.set(fault);
    await outbox.sendWithoutPhotos(id);
    await outbox.sender.sendDue();
    world.network.set('pass');
    expect(await outbox.withdraw(id)).toBe(false);
    expect(copiesOf(world, description)).toHaveLength(1);
    expect(saved.additionsTo(id)).toMatchObject([{ status: 'queued' }]);
    ids.push(id);
  }

  await world.server.restart({ NODE_OPTIONS: '' });
  await (await launch(world)).outbox.sender.flush();
  const owners = world.sql('select complaint_id from photos');
  expect(owners.map((row) => row.complaint_id).sort()).toEqual(ids.sort());
  expect(phone.documentFiles()).toEqual([]);
});

test('past the hourly limit, a report stays queued until the time that the server gave', async () => {
  const neighborFiles = () =>
    call(`${world.server.url}/complaints`, {
      body: complaintForm(newComplaint()),
      headers: { 'x-device-token': randomUUID() },
      method: 'POST',
    });
  while ((await neighborFiles()).status === 201);

  const complaints = await launch(world);
  const { sender } = complaints.outbox;
  const { entry, id } = await file(complaints);
  // The server counts in memory, so from here on it would take the report.
  await world.server.restart();
  let now = Date.now() + 30 * MINUTE_MS;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  await sender.flush();
  expect([entry().status, sender.reasonFor(id)]).toEqual(['queued', 'busy']);

  now += HOUR_MS / 2;
  await sender.sendDue();
  expect(entry().status).toBe('submitted');
});
