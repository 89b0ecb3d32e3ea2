const LINGER_MS = 5_000;

/**
 * Writes to the page's live region, which lies outside the app's root. Returns what
 * takes it out again.
 */
export function announce(text) {
  const line = document.createElement('p');
  line.textContent = text;
  document.getElementById('announcements').append(line);
  setTimeout(() => line.remove(), LINGER_MS);
  return () => line.remove();
}
