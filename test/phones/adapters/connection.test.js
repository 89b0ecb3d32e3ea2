import { watchConnection } from '../../../app/src/device/connection.js';
import { eventually } from '../../support/eventually.js';
import { phone } from '../../support/phone/index.js';
import { serve } from './serve.js';

const answer = { type: 'application/json' };
const server = serve((request, response) =>
  response.writeHead(200, { 'content-type': answer.type }).end(),
);

// Going offline also ends NetInfo's probing.
afterEach(() => phone.setOnline(false));

test('NetInfo probes our /health only, and a login page counts as offline', async () => {
  const fetched = jest.spyOn(globalThis, 'fetch');
  const seen = [];
  const stop = watchConnection(server.url, (isOnline) => seen.push(isOnline));
  await eventually(() => fetched.mock.calls.length > 0);
  expect(seen).toEqual([true]);

  phone.setOnline(false);
  expect(seen).toEqual([true, false]);

  answer.type = 'text/html';
  phone.setOnline(true);
  await eventually(() => seen.length === 4);
  expect(seen).toEqual([true, false, true, false]);

  answer.type = 'application/json';
  await eventually(() => seen.at(-1), 'the next probe');
  stop();

  const urls = new Set(fetched.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual([`${server.url}/health`]);
});

test('a second watcher does not silence the first', () => {
  phone.setOnline(true);
  const first = jest.fn();
  const stops = [first, jest.fn()].map((onChange) =>
    watchConnection(server.url, onChange),
  );

  phone.setOnline(false);

  expect(first).toHaveBeenLastCalledWith(false);
  stops.forEach((stop) => stop());
});
