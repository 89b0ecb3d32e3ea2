// Only a browser has other tabs, and a page that can be reloaded or closed.

export const watchOtherTabs = () => () => {};

export const askBeforeUnload = () => () => {};
