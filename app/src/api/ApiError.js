const UNREACHABLE =
  'Could not reach the server. Check your connection, then try again.';

/**
 * A request that did not succeed. It has a `code` only when our own server
 * answered; a timeout, a proxy's error page and a Wi-Fi login page have none.
 */
export default class ApiError extends Error {
  constructor(problem, retryAfterSeconds) {
    super(problem?.title ?? UNREACHABLE);
    this.code = problem?.code;
    this.problem = problem;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  get fields() {
    return this.problem?.fields;
  }

  /** The server read the request and said no, so nothing was stored. */
  get refused() {
    return this.problem?.status < 500;
  }
}
