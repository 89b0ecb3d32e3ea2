import * as catalog from '../../rules/messages/en/index.js';

/** Finds a key of the catalog in text that should have been a sentence. */
export const RAW_KEY = new RegExp(
  `(?<![\\w@./-])(?:${Object.keys(catalog).join('|')})(?:\\.\\w+)+(?![\\w.]*@)`,
);
