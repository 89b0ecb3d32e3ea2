const CLEAR_LINE = '\r\x1b[K';

/** Runs `work(onProgress)`, showing its latest line if there is a terminal. */
export async function withProgress(work) {
  const show = (text) => {
    if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + text);
  };
  try {
    return await work(show);
  } finally {
    show('');
  }
}
