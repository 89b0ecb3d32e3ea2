import * as photos from '../src/device/photos.js';
import { phone } from '../../test/support/phone/index.js';
import { makePhoto } from '../../test/support/photos.js';
import ComplaintDraft from '../src/stores/complaints/ComplaintDraft.js';
import FormState from '../src/stores/FormState.js';
import StorageStore from '../src/stores/StorageStore.js';

beforeEach(phone.reset);

function pending() {
  const answer = {};
  answer.promise = new Promise((resolve, reject) => {
    Object.assign(answer, { reject, resolve });
  });
  return answer;
}

const newForm = (send) =>
  new FormState({
    check: (value) => ({ value }),
    initial: () => ({ count: undefined, expanded: false, text: '' }),
    modes: ['expanded'],
    send,
  });

const newDraft = (device) =>
  new ComplaintDraft({
    device: { photos, ...device },
    storage: new StorageStore(),
  });

test('a form is entered by what a person gives, not by what it opens with', () => {
  const form = newForm();
  form.reset({ text: 'Prefilled' });
  form.set({ expanded: true });
  expect(form.isEntered).toBe(false);
  form.set({ text: ' ' });
  expect(form.isEntered).toBe(false);
  form.set({ count: 0 });
  expect(form.isEntered).toBe(true);

  form.restore({ text: 'Saved' });
  expect(form.isEntered).toBe(true);
});

test('a failure that comes after a form was discarded is not shown on the next', async () => {
  const reply = pending();
  const form = newForm(() => reply.promise);
  const submitted = form.submit();
  form.reset();
  reply.reject(new Error('common.failed'));
  await submitted;
  expect(form).toMatchObject({ failure: null, submitting: false });
});

test('the server’s error beside a field stays while other fields are edited', () => {
  const form = newForm();
  form.refuse({ text: 'Unknown' });
  form.set({ count: 2 });
  expect(form.errors).toEqual({ text: 'Unknown' });
  form.set({ text: 'Another' });
  expect(form.errors).toEqual({});
});

test('a position that comes after the place changed is not added', async () => {
  const fix = pending();
  const draft = newDraft({ currentPosition: () => fix.promise });
  const added = draft.position.add();
  draft.changePlace({ business: { id: 'b2' } });
  fix.resolve({ accuracy: 20, lat: 29.43, lon: -97.17 });
  await added;
  expect(draft.form.values.position).toBeNull();
  expect(draft.position.trouble).toBe('place_changed');
});

test('a photo that comes after the draft was discarded is deleted', async () => {
  const draft = newDraft();
  phone.offerPhotos(await makePhoto());
  const added = draft.photos.add('library');
  draft.discard();
  await added;
  expect(draft.started).toBe(false);
  expect(await photos.listPhotos()).toEqual([]);
});

test('a photo that cannot be saved is left out, with the cause', async () => {
  const savePhoto = () => Promise.reject(new Error('ENOSPC'));
  const draft = newDraft({ photos: { ...photos, savePhoto } });
  phone.offerPhotos(await makePhoto());
  await draft.photos.add('camera');
  expect(draft.photos).toMatchObject({
    leftOut: [{ cause: 'no_space' }],
    names: [],
  });
});

test('the time that a draft opens with is the whole hour, which is all that the server keeps', () => {
  const now = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse('2027-01-09T03:47:12Z'));
  const { occurredAt } = newDraft().form.values;
  now.mockRestore();
  expect(new Date(occurredAt).toISOString()).toBe('2027-01-09T03:00:00.000Z');
});

test('another typed place keeps neither the address nor the position of the last', async () => {
  const draft = newDraft({
    currentPosition: async () => ({ accuracy: 20, lat: 29.43, lon: -97.17 }),
  });
  draft.changePlace({ placeName: 'Corner Tap' });
  draft.form.set({ placeAddress: '9 Elm St, Waco' });
  await draft.position.add();
  draft.changePlace({ placeName: 'Other Bar' });
  expect(draft.form.values).toMatchObject({
    placeAddress: '',
    placeName: 'Other Bar',
    position: null,
  });
});
