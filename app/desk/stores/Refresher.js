const EVERY_MS = 30_000;

/**
 * The one rule against what is out of date: all that is on screen is read again
 * after every act, whether it worked or not, on coming back to the tab, and
 * twice a minute. An act names the version that is on screen.
 */
export default class Refresher {
  #sources = new Set();

  /** Loads `source`, and again at each refresh. Returns what stops that. */
  watch(source) {
    this.#sources.add(source);
    source.load();
    return () => this.#sources.delete(source);
  }

  /** Such a source would be refused again, so it waits for the reviewer's Try again. */
  isRefused = ({ error }) => error?.refused && error.status !== 429;

  refresh = () =>
    Promise.all(
      [...this.#sources].map(
        (source) => this.isRefused(source) || source.load(),
      ),
    );

  /** Settles as `request` does, once the screen shows what came of it. */
  act = (request) => request.finally(this.refresh);

  /** Returns what stops it. */
  start() {
    // Behind a dialog, a change would go unseen and still count as seen.
    const refreshIfSeen = () =>
      document.hidden ||
      document.querySelector('dialog[open]') ||
      this.refresh();
    const timer = setInterval(refreshIfSeen, EVERY_MS);
    document.addEventListener('visibilitychange', refreshIfSeen);
    return () => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', refreshIfSeen);
    };
  }
}
