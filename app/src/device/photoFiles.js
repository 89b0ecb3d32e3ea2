import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

// The system may empty the cache folder at any time, and iOS moves the
// documents folder on an update, so only a photo's name is ever stored.
const folder = () => `${fs.dirs.DocumentDir}/photos`;
const pathOf = (name) => `${folder()}/${name}`;

export async function write(name, base64) {
  if (!(await fs.exists(folder()))) await fs.mkdir(folder());
  await fs.writeFile(pathOf(name), base64, 'base64');
}

/** Base64, or null if there is no such photo. */
export const read = async (name) =>
  (await fs.exists(pathOf(name))) ? fs.readFile(pathOf(name), 'base64') : null;

export async function remove(name) {
  if (await fs.exists(pathOf(name))) await fs.unlink(pathOf(name));
}

export const list = async () =>
  (await fs.exists(folder())) ? fs.ls(folder()) : [];
