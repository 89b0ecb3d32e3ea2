/** Node's options for a test process, which is short, so memory is cheaper than collecting it. */
export const ROOMY_HEAP = [
  '--initial-old-space-size=512',
  '--max-semi-space-size=64',
  '--min-semi-space-size=64',
];
