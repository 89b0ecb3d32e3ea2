import GrowableArray from './GrowableArray.js';
import { allocate } from './memory.js';
import { END, HEAD_SIZE, LONGEST_LABEL } from './trie.js';

/** How many more symbols the phrases from `start` to `end` have in common. */
function sharedLength(text, unreadAt, start, end) {
  const first = unreadAt[start];
  let length = 1;
  while (length < LONGEST_LABEL && text[first + length - 1] !== END)
    length += 1;
  for (let i = start + 1; i < end && length > 1; i += 1) {
    const other = unreadAt[i];
    let same = 1;
    while (same < length && text[first + same] === text[other + same])
      same += 1;
    length = same;
  }
  return length;
}

/** Returns a counting sort of a run of phrases by the symbol after a label. */
function symbolSorter(text, unreadAt, postings) {
  const places = new Uint32Array(256);
  const seen = new Uint8Array(256);
  const symbols = allocate(Uint8Array, postings.length);
  const sortedAt = allocate(Uint32Array, postings.length);
  const sortedPostings = allocate(Int32Array, postings.length);

  return (start, end, labelLength, onGroup) => {
    // A loop of its own, so that the CPU fetches many symbols at once.
    for (let i = start; i < end; i += 1) {
      symbols[i] = text[unreadAt[i] + labelLength];
    }
    let kinds = 0;
    for (let i = start; i < end; i += 1) {
      const symbol = symbols[i];
      if (places[symbol]++ > 0) continue;
      let at = kinds++;
      for (; at > 0 && seen[at - 1] > symbol; at -= 1) seen[at] = seen[at - 1];
      seen[at] = symbol;
    }
    for (let kind = 0, place = start; kind < kinds; kind += 1) {
      const size = places[seen[kind]];
      onGroup(place, place + size);
      places[seen[kind]] = place;
      place += size;
    }
    for (let i = start; i < end; i += 1) {
      const place = places[symbols[i]]++;
      sortedAt[place] = unreadAt[i] + labelLength;
      sortedPostings[place] = postings[i];
    }
    for (let i = start; i < end; i += 1) {
      unreadAt[i] = sortedAt[i];
      postings[i] = sortedPostings[i];
    }
    for (let kind = 0; kind < kinds; kind += 1) places[seen[kind]] = 0;
  };
}

/**
 * Builds the trie of trie.js by sorting the phrases, each of which runs from its
 * `unreadAt` in `text` to the next END. Both lists are reordered in place.
 */
export function buildTrie(text, unreadAt, postings) {
  const column = (Type) => new GrowableArray(Type, postings.length);
  const heads = new GrowableArray(Uint8Array, postings.length * HEAD_SIZE);
  const [labelAt, firstChild, start, end] = Array(4)
    .fill(Uint32Array)
    .map(column);
  const sortBySymbol = symbolSorter(text, unreadAt, postings);

  function addNode(from, to) {
    start.push(from);
    end.push(to);
  }

  addNode(0, postings.length);
  for (let node = 0; node < start.length; node += 1) {
    const from = start.values[node];
    const to = end.values[node];
    const length = node === 0 ? 0 : sharedLength(text, unreadAt, from, to);
    const isLeaf = length > 0 && text[unreadAt[from] + length - 1] === END;
    labelAt.push(unreadAt[from]);
    const head = heads.extend(HEAD_SIZE);
    heads.values[head] = length;
    for (let i = 1; i < HEAD_SIZE && i <= length; i += 1) {
      heads.values[head + i] = text[unreadAt[from] + i - 1];
    }
    firstChild.push(start.length);
    if (!isLeaf) sortBySymbol(from, to, length, addNode);
  }
  firstChild.push(start.length);

  return {
    end: end.toArray(),
    firstChild: firstChild.toArray(),
    heads: heads.toArray(),
    labelAt: labelAt.toArray(),
    postings,
    start: start.toArray(),
    text,
  };
}
