import { MAX_PHOTO_BYTES, MAX_PHOTOS } from '../../../../rules/complaints.js';
import { isBlank } from '../../../../rules/fields.js';
import { message } from '../../../../rules/messages/message.js';
import { invalidInput, Problem } from '../../../platform/problems.js';

const MAX_PARTS = 40;
const MAX_FIELD_BYTES = 32 * 1024;
const MAX_UPLOAD_BYTES =
  MAX_PHOTOS * MAX_PHOTO_BYTES + MAX_PARTS * MAX_FIELD_BYTES;

export const STALL_MS = 30_000;

// A byte now and then is no progress.
const PROGRESS_BYTES = 1024;

export const UPLOAD_LIMITS = {
  fieldSize: MAX_FIELD_BYTES,
  fileSize: MAX_PHOTO_BYTES,
  parts: MAX_PARTS,
};

const PHOTO_MB = MAX_PHOTO_BYTES / 1024 / 1024;
const photoLimits = () =>
  invalidInput({
    photos: message('requests.photoLimits', {
      max: MAX_PHOTOS,
      megabytes: PHOTO_MB,
    }),
  });
const photoNotAFile = () => invalidInput({ photos: 'requests.photoNotAFile' });

async function readPhoto(part, hold) {
  const chunks = [];
  part.file.once('limit', () => part.file.destroy(photoLimits()));
  if (part.file.truncated) throw photoLimits();
  for await (const chunk of part.file) {
    hold(chunk.length);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function addPhoto({ photos }, part, hold) {
  if (part.fieldname !== 'photos') throw photoNotAFile();
  const bytes = await readPhoto(part, hold);
  // This is how a browser sends a file input that was left empty.
  if (bytes.length === 0 && !part.filename) return;
  if (photos.push(bytes) > MAX_PHOTOS) throw photoLimits();
}

function addField({ fields }, { fieldname, value, valueTruncated }, schema) {
  if (fieldname === 'photos' && !isBlank(value)) throw photoNotAFile();
  if (!Object.hasOwn(schema.shape, fieldname)) return;
  if (valueTruncated) throw invalidInput({ [fieldname]: 'requests.longField' });
  if (fieldname in fields && fields[fieldname] !== value) {
    throw invalidInput({ [fieldname]: 'requests.repeatedField' });
  }
  fields[fieldname] = value;
}

async function readParts(request, schema, hold) {
  const upload = { fields: {}, photos: [] };
  try {
    for await (const part of request.parts()) {
      if (part.file) await addPhoto(upload, part, hold);
      else addField(upload, part, schema);
    }
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw invalidInput({
      body:
        error.code === 'FST_PARTS_LIMIT'
          ? message('requests.tooManyFields', { max: MAX_PARTS })
          : 'requests.badMultipart',
    });
  }
  return upload;
}

/**
 * Resolves as `reading` does, unless the request's `stream` first stalls or
 * passes `maxBytes`. The parser would read an overlong field to its end.
 */
export async function watchUpload(stream, reading, maxBytes) {
  let length = 0;
  let lengthAtProgress = 0;
  let refuse;
  const refused = new Promise((resolve, reject) => (refuse = reject));
  const startWaiting = () =>
    setTimeout(() => refuse(new Problem('upload_stalled')), STALL_MS);
  let waiting = startWaiting();

  function count(chunk) {
    length += chunk.length;
    if (length > maxBytes) refuse(invalidInput({ body: 'requests.tooLarge' }));
    if (length - lengthAtProgress < PROGRESS_BYTES) return;
    lengthAtProgress = length;
    clearTimeout(waiting);
    waiting = startWaiting();
  }

  stream.on('data', count);
  try {
    return await Promise.race([reading, refused]);
  } finally {
    stream.off('data', count);
    clearTimeout(waiting);
  }
}

/**
 * Reads a multipart body into `{ fields, photos }`, in memory only.
 * File names and declared types are dropped. `hold(byteCount)` is told of each
 * piece that is kept, and may throw.
 */
export async function readUpload(request, schema, hold) {
  if (!request.isMultipart()) {
    throw invalidInput({ body: 'requests.notMultipart' });
  }
  if (request.headers['content-length'] > MAX_UPLOAD_BYTES) throw photoLimits();
  const reading = readParts(request, schema, hold);
  return watchUpload(request.raw, reading, MAX_UPLOAD_BYTES);
}
