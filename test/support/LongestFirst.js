import sequencer from '@jest/test-sequencer';

const isBatch = ({ path }) => path.includes('/batches/');
const isInChromium = ({ context }) =>
  context.config.displayName.name === 'chromium';
const weightOf = (test) =>
  2 * Number(isBatch(test)) + Number(isInChromium(test));

/** Jest goes by a file's size until it has timed it, and a batch's file is tiny. */
export default class LongestFirst extends sequencer.default {
  sort(tests) {
    return super.sort(tests).sort((a, b) => weightOf(b) - weightOf(a));
  }
}
