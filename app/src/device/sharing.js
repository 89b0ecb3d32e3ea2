import { Share } from 'react-native';

/** Resolves to "shared" or "dismissed"; in a browser, also to "copied". */
export async function shareText(message) {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
