import {
  complaintSchema,
  MAX_PHOTO_BYTES,
  MAX_PHOTOS,
} from '../../../rules/complaints.js';
import { isBlank } from '../../../rules/fields.js';
import { invalidInput, Problem } from '../../platform/problems.js';

const MAX_PARTS = 40;
const MAX_FIELD_BYTES = 32 * 1024;
const MAX_UPLOAD_BYTES =
  MAX_PHOTOS * MAX_PHOTO_BYTES + MAX_PARTS * MAX_FIELD_BYTES;

export const UPLOAD_LIMITS = {
  fieldSize: MAX_FIELD_BYTES,
  fileSize: MAX_PHOTO_BYTES,
  parts: MAX_PARTS,
};

const PHOTO_MB = MAX_PHOTO_BYTES / 1024 / 1024;
const photoLimits = () =>
  invalidInput({
    photos: `Attach at most ${MAX_PHOTOS} photos, each at most ${PHOTO_MB} MB.`,
  });
const photoNotAFile = () =>
  invalidInput({ photos: 'Send each photo as a file under "photos".' });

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

function addField({ fields }, { fieldname, value, valueTruncated }) {
  if (fieldname === 'photos' && !isBlank(value)) throw photoNotAFile();
  if (!Object.hasOwn(complaintSchema.shape, fieldname)) return;
  if (valueTruncated) throw invalidInput({ [fieldname]: 'This is too long.' });
  if (fieldname in fields && fields[fieldname] !== value) {
    throw invalidInput({ [fieldname]: 'Send this field only once.' });
  }
  fields[fieldname] = value;
}

async function readParts(request, hold) {
  const upload = { fields: {}, photos: [] };
  try {
    for await (const part of request.parts()) {
      if (part.file) await addPhoto(upload, part, hold);
      else addField(upload, part);
    }
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw invalidInput({
      body:
        error.code === 'FST_PARTS_LIMIT'
          ? `Send at most ${MAX_PARTS} fields.`
          : 'The multipart body is malformed or cut short.',
    });
  }
  return upload;
}

// The parser would read an overlong field to its end before saying so.
const overflow = (stream) =>
  new Promise((resolve, reject) => {
    let length = 0;
    stream.on('data', function count(chunk) {
      length += chunk.length;
      if (length <= MAX_UPLOAD_BYTES) return;
      stream.off('data', count);
      reject(invalidInput({ body: 'The request is too large.' }));
    });
  });

/**
 * Reads a complaint's multipart body into `{ fields, photos }`, in memory only.
 * File names and declared types are dropped. `hold(byteCount)` is told of each
 * piece that is kept, and may throw.
 */
export async function readUpload(request, hold) {
  if (!request.isMultipart()) {
    throw invalidInput({ body: 'Send the report as multipart/form-data.' });
  }
  if (request.headers['content-length'] > MAX_UPLOAD_BYTES) throw photoLimits();
  return Promise.race([readParts(request, hold), overflow(request.raw)]);
}
