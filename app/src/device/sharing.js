import { Linking, Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { cachePath, deleteCachedFiles } from './cacheFolder.js';

/** Resolves to "shared" or "dismissed"; in a browser, also to "copied". */
export async function shareText(message) {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

/** A phone's mail apps take a whole report in a link. */
export const LONGEST_LINK = Infinity;

/** Resolves to whether it did. Only a browser needs to: see LONGEST_LINK. */
export const copyText = async () => false;

/** Rejects when no app takes a `mailto:` link. */
export const openMail = (link) => Linking.openURL(link);

/**
 * Hands a CSV file to another app. Android's share sheet takes only text from React
 * Native, so there the file is opened in an app for its type, if there is one.
 */
export async function shareFile({ name, text, type }) {
  const path = cachePath(name);
  await BlobUtil.fs.writeFile(path, text, 'utf8');
  if (Platform.OS === 'android') {
    // Given a chooser's title, the library leaves out a flag that Android requires.
    await BlobUtil.android.actionViewIntent(path, type);
  } else {
    await Share.share({ url: `file://${path}` });
    await BlobUtil.fs.unlink(path);
  }
}

/** Android's other app reads a shared file when it likes, so the file stays until this. */
export const deleteSharedFiles = () => deleteCachedFiles(/\.csv$/);
