// NetInfo's browser half ignores these two events wherever the Network
// Information API exists, and that API does not report every reconnection.
const EVENTS = ['online', 'offline'];

export function watchConnection(serverUrl, onChange) {
  const report = () => onChange(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () =>
    EVENTS.forEach((event) => window.removeEventListener(event, report));
}
