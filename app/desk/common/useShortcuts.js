import { useEffect } from 'react';

export const FIELDS = 'input:not([type=checkbox]), select, textarea';

function pressByKey(event) {
  const { altKey, ctrlKey, key, metaKey, repeat, target } = event;
  if (altKey || ctrlKey || metaKey || target.matches(FIELDS)) return;
  const dialog = [...document.querySelectorAll('dialog[open]')].at(-1);
  // A key that is held down must not answer the dialog that it opened.
  if (dialog && repeat) return;
  const control = (dialog ?? document).querySelector(
    `[aria-keyshortcuts="${CSS.escape(key.toLowerCase())}"]`,
  );
  if (!control) return;
  event.preventDefault();
  if (control.matches(FIELDS)) control.focus();
  else control.click();
}

/** Lets a key work the control that names it in `aria-keyshortcuts`. */
export default function useShortcuts(isOn) {
  useEffect(() => {
    if (!isOn) return undefined;
    document.addEventListener('keydown', pressByKey);
    return () => document.removeEventListener('keydown', pressByKey);
  }, [isOn]);
}
