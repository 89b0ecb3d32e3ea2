import { isKnownMessage } from '../i18n.js';

// A newer server may use a message that this app does not have.
const either = (message, sentence) =>
  message && isKnownMessage(message) ? message : sentence;

/**
 * A request that did not succeed. It has a `code` only when our own server
 * answered; a timeout, a proxy's error page and a Wi-Fi login page have none.
 * `message` and each of `fields` are messages.
 */
export default class ApiError extends Error {
  constructor(problem, retryAfterSeconds) {
    super(
      problem
        ? either(problem.messages?.title, problem.title)
        : 'common.unreachable',
    );
    this.code = problem?.code;
    this.problem = problem;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  get fields() {
    const { fields, messages } = this.problem ?? {};
    return (
      fields &&
      Object.fromEntries(
        Object.entries(fields).map(([name, sentence]) => [
          name,
          either(messages?.fields?.[name], sentence),
        ]),
      )
    );
  }

  /** The server read the request and said no, so nothing was stored. */
  get refused() {
    return this.problem?.status < 500;
  }
}
