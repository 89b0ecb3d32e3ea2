import { displayName } from '../../../../rules/licensedNames.js';
import { tidyLine } from '../../../../rules/typedText.js';
import { API_URL } from '../../config.js';
import { shareText } from '../../device/sharing.js';

/** Shares its name and the link that opens it in a browser. */
export default async function shareBusiness({ id, tradeName }, toast) {
  const link = `${API_URL}/b/${encodeURIComponent(id)}`;
  try {
    const outcome = await shareText(
      `${tidyLine(displayName(tradeName))}\n${link}`,
    );
    if (outcome === 'copied') toast.show('common.copied');
  } catch {
    toast.show('common.failed');
  }
}
