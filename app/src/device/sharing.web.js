export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}

/** Windows hands no longer link to a mail app. */
export const LONGEST_LINK = 1900;

export async function copyText(text) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}

export async function openMail(link) {
  window.open(link, '_self');
}

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, text, type }) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { download: name, href }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

/** A download is the person's own file. */
export async function deleteSharedFiles() {}
