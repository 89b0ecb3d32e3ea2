import * as catalog from '../../rules/messages/en/index.js';

/** Finds a key of the catalog in text that should have been a sentence. */
export const RAW_KEY = new RegExp(
  `(?<![\\w@./-])(?:${Object.keys(catalog).join('|')})(?:\\.\\w+)+(?![\\w.]*@)`,
);

/** Runs in the page. */
function watchForKeys(pattern) {
  const { document, MutationObserver } = globalThis;
  function check(node) {
    const words = node.data ?? `${node.ariaLabel} ${node.placeholder}`;
    const [key] = new RegExp(pattern).exec(words) ?? [];
    if (key) throw new Error(`The screen shows the key ${key}.`);
    if (!['SCRIPT', 'STYLE'].includes(node.nodeName))
      node.childNodes.forEach(check);
  }
  new MutationObserver((changes) => {
    for (const { addedNodes, target, type } of changes) {
      if (target.parentElement?.closest('head')) continue;
      (type === 'childList' ? addedNodes : [target]).forEach(check);
    }
  }).observe(document, {
    attributeFilter: ['aria-label'],
    characterData: true,
    childList: true,
    subtree: true,
  });
}

/** A key that gets onto one of this browser context's pages counts as a crash. */
export const refuseRawKeys = (context) =>
  context.addInitScript(watchForKeys, RAW_KEY.source);
