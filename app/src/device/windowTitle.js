/** Only a browser's tab has a title. */
export function showWindowTitle() {}
