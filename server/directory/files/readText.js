import { createReadStream } from 'node:fs';
import OperatorError from '../../platform/OperatorError.js';
import { unpack } from './unpack.js';

const OPENING_LENGTH = 64 * 1024;

const NOT_UTF8 =
  'The file is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.';

export const CUT_SHORT = 'The file is cut short';

const CAUSES = {
  EACCES: (file) => `There is no permission to read ${file}.`,
  EISDIR: (file) => `${file} is a folder, not a file.`,
  ENOENT: (file) => `There is no file at ${file}.`,
  Z_BUF_ERROR: () => `${CUT_SHORT}: its compressed data stops early.`,
  Z_DATA_ERROR: () => 'The file is not valid gzip data.',
};

/** Turns chunks of bytes into chunks of text, without a byte order mark. */
export async function* decodeText(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (chunk, complaint) => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new OperatorError(complaint);
    }
  };
  for await (const chunk of bytes) {
    if (chunk.includes(0)) throw new OperatorError(NOT_UTF8);
    yield decode(chunk, NOT_UTF8);
  }
  decode(undefined, `${CUT_SHORT}, or is not UTF-8: it ends inside a letter.`);
}

/** The text of a table, in chunks, from a path or a stream of bytes. `layout` is the table's. */
export async function* readText(file, layout) {
  try {
    yield* decodeText(
      typeof file === 'string'
        ? unpack(createReadStream(file), layout, file)
        : unpack(file, layout),
    );
  } catch (error) {
    throw CAUSES[error.code]
      ? new OperatorError(CAUSES[error.code](file))
      : error;
  }
}

/** Looks at how a text opens. `chunks` still gives all of it. */
export async function peek(text) {
  let opening = '';
  while (opening.length < OPENING_LENGTH) {
    const { done, value } = await text.next();
    if (done) break;
    opening += value;
  }
  async function* chunks(from = 0) {
    try {
      yield opening.slice(from);
      yield* text;
    } finally {
      await text.return();
    }
  }
  return { chunks, opening };
}
