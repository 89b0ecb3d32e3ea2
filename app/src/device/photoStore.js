import pLimit from 'p-limit';
import * as files from './photoFiles.js';

// Photos by name. Each is either saved on the device or held only in memory.

const unsaved = new Map();

// One at a time, so that a photo is never looked for while it is being moved.
const limit = pLimit(1);
const inTurn = (action) => (argument) => limit(action, argument);

const base64Of = inTurn((name) => unsaved.get(name) ?? files.read(name));

export const holdPhoto = (name, base64) => unsaved.set(name, base64);

export const savePhoto = inTurn(async (name) => {
  if (!unsaved.has(name)) return;
  await files.write(name, unsaved.get(name));
  unsaved.delete(name);
});

/** Takes it off the device's storage. It lasts until the app is closed. */
export const unsavePhoto = inTurn(async (name) => {
  if (unsaved.has(name)) return;
  const base64 = await files.read(name);
  if (base64 !== null) unsaved.set(name, base64);
  await files.remove(name);
});

export const forgetUnsavedPhotos = inTurn(() => unsaved.clear());

export const deletePhotos = inTurn(async (names) => {
  for (const name of names) {
    unsaved.delete(name);
    await files.remove(name);
  }
});

/** The names of those that are saved. */
export const listPhotos = inTurn(files.list);

export async function photoUri(name) {
  const base64 = await base64Of(name);
  return base64 && `data:image/jpeg;base64,${base64}`;
}

/** The photo's bytes, or null if it is gone. */
export async function readPhoto(name) {
  const base64 = await base64Of(name);
  if (base64 === null) return null;
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let i = 0; i < bytes.length; i++) bytes[i] = binary.charCodeAt(i);
  return bytes;
}
