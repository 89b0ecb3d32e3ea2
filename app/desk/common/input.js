export const FIELDS =
  'input:not([type=checkbox], [type=radio]), select, textarea';

// These only move, so they need not wait to see whether another key follows.
const MOVES = /^[jk/\d]$/;
const ALONE_MS = 250;
const TYPING_PAUSE_MS = 2000;

function controlFor(key) {
  const dialog = [...document.querySelectorAll('dialog[open]')].at(-1);
  return (dialog ?? document).querySelector(
    `[aria-keyshortcuts="${CSS.escape(key)}"]`,
  );
}

/** A field or one of a dialog's answers takes the focus. Any other is pressed. */
function work(control) {
  if (control.matches(`${FIELDS}, .choice`)) control.focus();
  else control.click();
}

/**
 * Lets a key that is pressed by itself work the control that names it in
 * `aria-keyshortcuts`. Any other key begins a run of typing, which does nothing
 * but call `onTyping`, up to and including its Enter. Returns what stops this.
 */
export function listenForShortcuts(onTyping) {
  let typed;
  let typedAt = -Infinity;
  let waiting;

  function stopWaiting() {
    clearTimeout(waiting);
    waiting = undefined;
  }

  function endTyping() {
    stopWaiting();
    typedAt = -Infinity;
  }

  function onKey(event) {
    const { altKey, ctrlKey, key, metaKey, repeat, target, timeStamp } = event;
    if (altKey || ctrlKey || metaKey || key === 'Shift') return;
    if (target.matches(FIELDS)) return endTyping();
    const isTyping = timeStamp - typedAt < TYPING_PAUSE_MS;
    if (key.length > 1) {
      if ((isTyping || waiting) && key === 'Enter') event.preventDefault();
      return endTyping();
    }
    // By itself, the space bar presses and scrolls.
    if (key === ' ' && !isTyping && !waiting) return;
    event.preventDefault();
    if (repeat && !MOVES.test(key)) return;

    function act() {
      const control = !isTyping && !waiting && controlFor(key);
      stopWaiting();
      if (control) return work(control);
      // Trying one key over and over does not keep the others off.
      if (key !== typed || !isTyping) [typed, typedAt] = [key, timeStamp];
      if (!isTyping) onTyping();
    }

    if (isTyping || waiting || MOVES.test(key)) act();
    else {
      waiting = setTimeout(() => {
        stopWaiting();
        act();
      }, ALONE_MS);
    }
  }

  document.addEventListener('keydown', onKey);
  document.addEventListener('pointerdown', endTyping);
  return () => {
    stopWaiting();
    document.removeEventListener('keydown', onKey);
    document.removeEventListener('pointerdown', endTyping);
  };
}

/**
 * Drops the second click of a double click if the first has put something else
 * under the pointer. Returns what stops this.
 */
export function ignoreStrayClicks() {
  let first;

  function onClick(event) {
    const control = event.target.closest('a, button, label, tr');
    if (event.detail === 1) first = control;
    if (event.detail <= 1 || control === first) return;
    event.preventDefault();
    event.stopPropagation();
  }

  document.addEventListener('click', onClick, true);
  return () => document.removeEventListener('click', onClick, true);
}
