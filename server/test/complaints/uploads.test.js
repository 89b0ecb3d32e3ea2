import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { before, it } from 'node:test';
import { MAX_PHOTO_BYTES } from '../../../rules/complaints.js';
import {
  complaintForm,
  newComplaint,
} from '../../../test/support/complaints.js';
import { makePhoto } from '../../../test/support/photos.js';
import { assertInvalid, complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

const MULTIPART = { 'content-type': 'multipart/form-data; boundary=cut' };
const FIELD_START =
  '--cut\r\ncontent-disposition: form-data; name="description"\r\n\r\n';
const PHOTO_START =
  '--cut\r\ncontent-disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n';

onEachDatabase("a complaint's body", ({ newApp }) => {
  let desk;
  before(async () => (desk = await complaintDesk(await newApp())));
  const post = (body, headers) =>
    desk.get('/complaints', { body, headers, method: 'POST' });
  const postWith = (...part) => {
    const form = complaintForm(newComplaint());
    form.append(...part);
    return post(form);
  };

  it('must be well-formed multipart', async () => {
    const noBoundary = { 'content-type': 'multipart/form-data' };
    for (const reply of [
      await post(),
      await desk.get('/complaints', { json: newComplaint() }),
      await post(new URLSearchParams(newComplaint())),
      await post('--cut\r\n', noBoundary),
      await post(`${PHOTO_START}cut short`, MULTIPART),
      await post(
        complaintForm(Object.fromEntries(Array(50).fill('x').entries())),
      ),
    ]) {
      assertInvalid(reply, 'body');
    }
  });

  it('never drops a photo that was sent the wrong way', async () => {
    const file = new Blob([await makePhoto()]);
    assertInvalid(await postWith('photo', file, 'a.jpg'), 'photos');
    assertInvalid(await postWith('photos', '[object Object]'), 'photos');
  });

  it('may not give a field two values', async () => {
    assertInvalid(await postWith('category', 'fight'), 'category');
  });

  it('may hold an empty file input, and fields that are not ours', async () => {
    assert.equal((await postWith('photos', new Blob([]), '')).status, 201);
    const { body } = await postWith('status', 'closed');
    const poll = await desk.get(`/complaints/status?refCodes=${body.refCode}`);
    assert.equal(poll.body.items[0].status, 'submitted');
  });

  for (const [what, headers, start, photosWorth, field] of [
    ['its stated length', { 'content-length': 1e9 }, PHOTO_START, 0, 'photos'],
    ['a photo that goes on', {}, PHOTO_START, 1.1, 'photos'],
    ['a field that goes on', {}, FIELD_START, 4, 'body'],
  ]) {
    it(`is refused for ${what} before the rest is sent`, async () => {
      const request = http.request(`${desk.url}/complaints`, {
        headers: { ...MULTIPART, ...headers },
        method: 'POST',
      });
      request.write(start);
      request.write(Buffer.alloc(photosWorth * MAX_PHOTO_BYTES));
      const [response] = await once(request, 'response');
      assert.equal(response.statusCode, 400);
      assert.deepEqual(Object.keys((await json(response)).fields), [field]);
      request.destroy();
    });
  }
});
