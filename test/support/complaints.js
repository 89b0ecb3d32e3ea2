import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../rules/time.js';

/** The fields of a valid anonymous complaint, with a new id. */
export const newComplaint = (changes) => ({
  category: 'minor_served',
  description: 'The bartender served two teenagers without asking for ID.',
  id: randomUUID(),
  occurredAt: new Date(Date.now() - HOUR_MS).toISOString(),
  placeAddress: '400 Congress Ave, Austin, TX 78701',
  placeName: 'The Corner Tap',
  ...changes,
});

/** A multipart body. Each of `photos` is a file's bytes, named and typed as a JPEG. */
export function complaintForm({ photos = [], ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  for (const bytes of photos) {
    const file = new Blob([bytes], { type: 'image/jpg' });
    form.append('photos', file, 'IMG_rosa_0001.jpg');
  }
  return form;
}
