// A radix tree of phrases in flat arrays, so that a worker can hand it over
// without a copy. Nodes are numbered breadth first. The phrases below a node are
// `postings[start[node]]` up to `postings[end[node]]`.
//
// `phrasesByRow` groups the phrases by their row,
// so that a few rows can be checked without a look at all the others.
//
// A cursor is a node and the count of its label's symbols that have been read.

export const END = 0;
export const SPACE = 32;
export const ROOT = 0;
export const NOWHERE = -1;

/** A posting is a row, shifted by this, and the FIELD that its phrase is of. */
export const FIELD_BITS = 4;

/** A node's head is its label's length and first symbols. Most walks end within it. */
export const HEAD_SIZE = 4;

const LABEL_BITS = 5;
export const LONGEST_LABEL = 2 ** LABEL_BITS - 1;

/** From one cursor of `firstBranch` to the next. */
export const BRANCH_STRIDE = 2 ** LABEL_BITS;

export const nodeAt = (cursor) => cursor >> LABEL_BITS;

export const isLetter = (symbol) => symbol >= 97;

export const phrasesBelow = (trie, cursor) =>
  trie.end[nodeAt(cursor)] - trie.start[nodeAt(cursor)];

const entering = (node) => (node << LABEL_BITS) | 1;

const isInsideLabel = (trie, cursor) =>
  (cursor & LONGEST_LABEL) < trie.heads[nodeAt(cursor) * HEAD_SIZE];

/** The symbol that was read to reach a cursor. */
export function symbolAt(trie, cursor) {
  const read = cursor & LONGEST_LABEL;
  return read < HEAD_SIZE
    ? trie.heads[nodeAt(cursor) * HEAD_SIZE + read]
    : trie.text[trie.labelAt[nodeAt(cursor)] + read - 1];
}

/** The cursors that are one symbol further run from this to `lastBranch`. */
export const firstBranch = (trie, cursor) =>
  isInsideLabel(trie, cursor)
    ? cursor + 1
    : entering(trie.firstChild[nodeAt(cursor)]);

export const lastBranch = (trie, cursor) =>
  isInsideLabel(trie, cursor)
    ? cursor + 1
    : entering(trie.firstChild[nodeAt(cursor) + 1] - 1);

/** The cursor after reading `symbol`, or NOWHERE. */
export function step(trie, cursor, symbol) {
  if (isInsideLabel(trie, cursor)) {
    return symbolAt(trie, cursor + 1) === symbol ? cursor + 1 : NOWHERE;
  }
  const { firstChild, heads } = trie;
  const end = firstChild[nodeAt(cursor) + 1];
  for (let child = firstChild[nodeAt(cursor)]; child < end; child += 1) {
    const first = heads[child * HEAD_SIZE + 1];
    if (first >= symbol) return first === symbol ? entering(child) : NOWHERE;
  }
  return NOWHERE;
}

/** The `start` and `end` of the postings of a whole phrase, if any has it. */
export function findPhrase(trie, text) {
  let cursor = ROOT;
  for (let at = 0; at <= text.length && cursor !== NOWHERE; at += 1) {
    cursor = step(trie, cursor, at < text.length ? text.charCodeAt(at) : END);
  }
  if (cursor === NOWHERE) return undefined;
  return { end: trie.end[nodeAt(cursor)], start: trie.start[nodeAt(cursor)] };
}
