import { buffer } from 'node:stream/consumers';
import axios from 'axios';
import { phone } from '../../support/phone/index.js';
import { serve } from './serve.js';

// axios and React Native's XMLHttpRequest, down to the native module.

const server = serve(async (request, response) => {
  if (request.url === '/stall') return;
  const body = [...(await buffer(request))];
  response.end(JSON.stringify({ body, type: request.headers['content-type'] }));
});

beforeEach(phone.reset);

test('bytes arrive unchanged, under the boundary that was given', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, value) => value);
  const type = 'multipart/form-data; boundary=b0undary';

  const { data } = await axios.post(server.url, bytes, {
    headers: { 'content-type': type },
  });

  expect(data).toEqual({ body: [...bytes], type });
});

test('cookies go along unless a client turns them off', async () => {
  await axios.get(server.url);
  await axios.get(server.url, { withCredentials: false });

  expect(phone.requests().map((sent) => sent.withCredentials)).toEqual([
    true,
    false,
  ]);
});

test('a stalled request ends by its timeout, its signal or the connection', async () => {
  const stall = (options) => axios.get(`${server.url}/stall`, options);
  await expect(stall({ timeout: 20 })).rejects.toMatchObject({
    isAxiosError: true,
  });
  await expect(
    stall({ signal: AbortSignal.timeout(20) }),
  ).rejects.toMatchObject({ code: 'ERR_CANCELED' });

  setTimeout(phone.setOnline, 20, false);
  await expect(stall()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  await expect(axios.get(server.url)).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });
});
