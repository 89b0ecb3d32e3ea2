import { spellingsOf } from '../text/spellings.js';
import {
  BRANCH_STRIDE,
  END,
  firstBranch,
  lastBranch,
  nodeAt,
  NOWHERE,
  ROOT,
  SPACE,
  step,
  symbolAt,
} from '../index/trie.js';

/** How a run of typed words ends in the phrase that it matches. */
export const FIT = {
  whole: 0,
  word: 1,
  prefix: 2,
  // A prefix that needs a space which was not typed: "heb" in "He Brews".
  splitPrefix: 3,
  // A prefix that is not the query's last word. Only a close match has one.
  earlyPrefix: 4,
};

const SHORTEST_EARLY_PREFIX = 5;

const isLetter = (symbol) => symbol >= 97;

/** Reads words down the trie, over any spaces and through at most one typo. */
export default class Walk {
  firstWord = 0;
  mayHaveTypo = false;

  constructor(trie, words, typos, spans) {
    this.spans = spans;
    this.trie = trie;
    this.typos = typos;
    this.spellings = words.map(spellingsOf);
  }

  /** Adds the spans that begin with a word. */
  walkFrom(word) {
    let mostLetters = 1;
    for (const texts of this.spellings.slice(word)) {
      mostLetters += Math.max(...texts.map(({ length }) => length));
    }
    this.firstWord = word;
    this.mayHaveTypo = mostLetters >= this.typos.shortest;
    this.beginWord(ROOT, word, 0, false);
  }

  beginWord(cursor, word, letters, hasTypo) {
    for (const text of this.spellings[word]) {
      this.read(cursor, word, text, 0, letters, hasTypo, false);
    }
  }

  /**
   * Reads `text`, a spelling of the query's `word`, from `at`. `letters` counts the
   * span's so far; `hasGuessedSpace` says that its last space was not a typed one.
   */
  read(cursor, word, text, at, letters, hasTypo, hasGuessedSpace) {
    const { trie } = this;
    for (; cursor !== NOWHERE; at += 1) {
      if (!hasTypo && this.mayHaveTypo) {
        this.tryTypos(cursor, word, text, at, letters, hasGuessedSpace);
      }
      if (at === text.length) {
        this.endWord(cursor, word, text, letters, hasTypo, hasGuessedSpace);
        return;
      }
      const spaced = step(trie, cursor, SPACE);
      if (spaced !== NOWHERE) {
        this.read(spaced, word, text, at, letters, hasTypo, at > 0);
      }
      const symbol = text.charCodeAt(at);
      if (isLetter(symbol)) letters += 1;
      cursor = step(trie, cursor, symbol);
    }
  }

  /** One letter too many, swapped, missing or wrong. A digit is never a typo. */
  tryTypos(cursor, word, text, at, letters, hasGuessedSpace) {
    const { trie, typos } = this;
    if (cursor === ROOT && !typos.inFirstLetter) return;
    const isTyped = text === this.spellings[word][0];
    if (!isTyped || !isLetter(text.charCodeAt(0))) return;
    const symbol = at < text.length ? text.charCodeAt(at) : END;
    const after = letters + 1;

    if (symbol !== END) {
      this.read(cursor, word, text, at + 1, after, true, hasGuessedSpace);
    }
    if (at + 1 < text.length && text[at] !== text[at + 1]) {
      const swapped =
        text.slice(0, at) + text[at + 1] + text[at] + text.slice(at + 2);
      this.read(cursor, word, swapped, at, letters, true, hasGuessedSpace);
    }
    const last = lastBranch(trie, cursor);
    for (
      let next = firstBranch(trie, cursor);
      next <= last;
      next += BRANCH_STRIDE
    ) {
      const meant = symbolAt(trie, next);
      if (!isLetter(meant) || meant === symbol) continue;
      this.read(next, word, text, at, after, true, hasGuessedSpace);
      if (symbol === END) continue;
      this.read(next, word, text, at + 1, after, true, hasGuessedSpace);
    }
  }

  /** Below a cursor, phrases that end come first, then words that end, then the rest. */
  endWord(cursor, word, text, letters, hasTypo, hasGuessedSpace) {
    const { spellings, trie, typos } = this;
    const isLast = word === spellings.length - 1;
    if (!hasTypo || letters >= typos.shortest) {
      let longerFrom = trie.start[nodeAt(cursor)];
      for (const fit of [FIT.whole, FIT.word]) {
        const ended = step(trie, cursor, fit === FIT.whole ? END : SPACE);
        if (ended === NOWHERE) continue;
        this.addSpan(cursor, word, longerFrom, ended, fit, hasTypo);
        longerFrom = trie.end[nodeAt(ended)];
      }
      const isAsTyped = !hasTypo && text === spellings[word][0];
      if (!isLast) {
        if (isAsTyped && text.length >= SHORTEST_EARLY_PREFIX) {
          this.addSpan(
            cursor,
            word,
            longerFrom,
            cursor,
            FIT.earlyPrefix,
            false,
          );
        }
      } else if (hasTypo ? letters >= typos.shortestPrefix : isAsTyped) {
        const fit = hasGuessedSpace ? FIT.splitPrefix : FIT.prefix;
        this.addSpan(cursor, word, longerFrom, cursor, fit, hasTypo);
      }
    }
    if (!isLast) this.beginWord(cursor, word + 1, letters, hasTypo);
  }

  /** The span runs from `start` to the last of the phrases below `upTo`. */
  addSpan(cursor, lastWord, start, upTo, fit, hasTypo) {
    const { firstWord, trie } = this;
    const end = trie.end[nodeAt(upTo)];
    if (start === end) return;
    const uses = trie.end[nodeAt(cursor)] - trie.start[nodeAt(cursor)];
    const nextWord = lastWord + 1;
    this.spans.push({ end, firstWord, fit, hasTypo, nextWord, start, uses });
  }
}
