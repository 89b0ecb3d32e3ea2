import sequencer from '@jest/test-sequencer';

const weightOf = ({ context, path }) =>
  Number(path.includes('/batches/')) *
  (context.config.displayName.name === 'chromium' ? 2 : 1);

/** Jest goes by a file's size until it has timed it, and a batch's file is tiny. */
export default class LongestFirst extends sequencer.default {
  sort(tests) {
    return super.sort(tests).sort((a, b) => weightOf(b) - weightOf(a));
  }
}
