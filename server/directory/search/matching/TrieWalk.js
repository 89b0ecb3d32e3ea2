import { spellingsOf } from '../text/spellings.js';
import {
  BRANCH_STRIDE,
  END,
  firstBranch,
  isLetter,
  lastBranch,
  nodeAt,
  NOWHERE,
  phrasesBelow,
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

/**
 * Reads words down the trie, over any spaces and through at most one typo.
 * `typos` has, by word, the TYPOS that count in it, if any. Once a typo is
 * made, its TYPOS go along as `typo`.
 */
export default class TrieWalk {
  firstWord = 0;

  constructor(trie, words, typos, spans) {
    this.spans = spans;
    this.trie = trie;
    this.typos = typos;
    this.spellings = words.map(spellingsOf);
  }

  /** Adds the spans that begin with a word. */
  walkFrom(word) {
    this.firstWord = word;
    this.beginWord(ROOT, word, 0, undefined);
  }

  beginWord(cursor, word, letters, typo) {
    for (const text of this.spellings[word]) {
      this.read(cursor, word, text, 0, letters, typo, false);
    }
  }

  /**
   * Reads `text`, a spelling of the query's `word`, from `at`. `letters` counts the
   * span's so far; `hasGuessedSpace` says that its last space was not a typed one.
   */
  read(cursor, word, text, at, letters, typo, hasGuessedSpace) {
    const { trie } = this;
    const mayHaveTypo =
      !typo && this.typos[word] && text === this.spellings[word][0];
    for (; cursor !== NOWHERE; at += 1) {
      if (mayHaveTypo) {
        this.tryTypos(cursor, word, text, at, letters, hasGuessedSpace);
      }
      if (at === text.length) {
        this.endWord(cursor, word, text, letters, typo, hasGuessedSpace);
        return;
      }
      const spaced = step(trie, cursor, SPACE);
      if (spaced !== NOWHERE) {
        this.read(spaced, word, text, at, letters, typo, at > 0);
      }
      const symbol = text.charCodeAt(at);
      if (isLetter(symbol)) letters += 1;
      cursor = step(trie, cursor, symbol);
    }
  }

  /** One letter too many, swapped, missing or wrong. */
  tryTypos(cursor, word, text, at, letters, hasGuessedSpace) {
    const { trie } = this;
    const typo = this.typos[word];
    if (cursor === ROOT && !typo.inFirstLetter) return;
    const symbol = at < text.length ? text.charCodeAt(at) : END;
    const after = letters + 1;

    if (symbol !== END) {
      this.read(cursor, word, text, at + 1, after, typo, hasGuessedSpace);
    }
    if (at + 1 < text.length && text[at] !== text[at + 1]) {
      const swapped =
        text.slice(0, at) + text[at + 1] + text[at] + text.slice(at + 2);
      this.read(cursor, word, swapped, at, letters, typo, hasGuessedSpace);
    }
    const last = lastBranch(trie, cursor);
    for (
      let next = firstBranch(trie, cursor);
      next <= last;
      next += BRANCH_STRIDE
    ) {
      const meant = symbolAt(trie, next);
      if (!isLetter(meant) || meant === symbol) continue;
      this.read(next, word, text, at, after, typo, hasGuessedSpace);
      if (symbol !== END) {
        this.read(next, word, text, at + 1, after, typo, hasGuessedSpace);
      }
    }
  }

  /** Below a cursor, phrases that end come first, then words that end, then the rest. */
  endWord(cursor, word, text, letters, typo, hasGuessedSpace) {
    const { spellings, trie } = this;
    const isLast = word === spellings.length - 1;
    if (!typo || letters >= typo.shortest) {
      let from = trie.start[nodeAt(cursor)];
      for (const fit of [FIT.whole, FIT.word]) {
        const ended = step(trie, cursor, fit === FIT.whole ? END : SPACE);
        if (ended === NOWHERE) continue;
        this.addSpan(cursor, word, from, ended, fit, typo);
        from = trie.end[nodeAt(ended)];
      }
      const isAsTyped = !typo && text === spellings[word][0];
      if (!isLast) {
        if (isAsTyped && text.length >= SHORTEST_EARLY_PREFIX) {
          this.addSpan(cursor, word, from, cursor, FIT.earlyPrefix, typo);
        }
      } else if (typo ? letters >= typo.shortestPrefix : isAsTyped) {
        const fit = hasGuessedSpace ? FIT.splitPrefix : FIT.prefix;
        this.addSpan(cursor, word, from, cursor, fit, typo);
      }
    }
    if (!isLast) this.beginWord(cursor, word + 1, letters, typo);
  }

  /** The span runs from `start` to the last of the phrases below `upTo`. */
  addSpan(cursor, lastWord, start, upTo, fit, typo) {
    const { firstWord, trie } = this;
    const end = trie.end[nodeAt(upTo)];
    if (start === end) return;
    this.spans.push({
      end,
      fields: undefined,
      firstWord,
      fit,
      hasTypo: Boolean(typo),
      nextWord: lastWord + 1,
      start,
      uses: phrasesBelow(trie, cursor),
      weight: 0,
    });
  }
}
