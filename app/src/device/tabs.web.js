function listen(type, listener) {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

/** Calls `onChange(key)` when another tab writes to storage. Returns its stop. */
export const watchOtherTabs = (onChange) =>
  listen('storage', ({ key }) => onChange(key));

/** While `wouldLose()`, the browser asks before it reloads or closes the page. Returns its stop. */
export const askBeforeUnload = (wouldLose) =>
  listen('beforeunload', (event) => wouldLose() && event.preventDefault());
