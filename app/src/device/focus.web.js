/** Puts the keyboard and the screen reader on a view that need not be a control. */
export function moveFocus(view) {
  if (!view.hasAttribute('tabindex')) view.tabIndex = -1;
  view.focus({ preventScroll: true });
}

export const isTyping = () =>
  document.activeElement.matches('input, textarea') &&
  !document.activeElement.closest('[aria-hidden=true]');
