import CLASSES from './messages/en/permitClasses.js';

/** A message that names the class, or the code itself if it is new to us. */
export const permitClassName = (code) =>
  Object.hasOwn(CLASSES, code) ? `permitClasses.${code}` : code;

/** A permit's `statusText` once it has left the file: our words, not the regulator's. */
export const NOT_IN_FILE = 'No longer in the license file';
