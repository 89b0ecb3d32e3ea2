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
