// Only a browser prints. A phone shares the text, and printing.web.js has the rest.

export const print = undefined;

export const PrintSheet = () => null;
