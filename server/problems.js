// Every error that the API can answer with: code -> [status, title].
const CATALOG = {
  invalid_input: [400, 'Some of what you entered needs fixing.'],
  sign_in_required: [401, 'Sign in to continue.'],
  wrong_sign_in_code: [401, 'That code is wrong or has expired.'],
  link_required: [403, 'Your account is not linked to this permit.'],
  holder_required: [403, 'Only a linked permit holder can do this.'],
  reviewer_required: [403, 'Only a reviewer can do this.'],
  wrong_auth_code: [
    403,
    'That code is not right. Ask the permit holder for the current one.',
  ],
  wrong_letter_code: [403, 'That code is wrong or has expired.'],
  not_found: [404, 'Not found.'],
  permit_not_found: [404, 'No permit has that number.'],
  permit_not_active: [409, 'Permit not active'],
  status_moves_forward: [409, 'A status can only move forward.'],
  link_state_conflict: [409, 'The link is not in a state that allows this.'],
  no_mailing_address: [
    409,
    'The license file has no mailing address for this permit.',
  ],
  id_reused: [422, 'An earlier version of this report was already filed.'],
  daily_limit: [429, 'The daily limit of reports has been reached.'],
  too_many_tries: [429, 'Too many tries. Wait a while, then try again.'],
  too_many_requests: [429, 'Too many requests. Try again shortly.'],
  internal_error: [500, 'Something went wrong on the server.'],
  mail_unavailable: [503, 'The e-mail could not be sent. Try again shortly.'],
  unavailable: [
    503,
    'The server cannot take this right now. Try again shortly.',
  ],
};

/**
 * An RFC 9457 problem. `retryAfter` (seconds) becomes the Retry-After header;
 * other `details` join the body, such as `fields` for a 400.
 */
export class Problem extends Error {
  constructor(code, { retryAfter, ...details } = {}) {
    const [status, title] = CATALOG[code];
    super(details.title ?? title);
    this.body = { status, code, title, ...details };
    this.retryAfter = retryAfter;
    this.statusCode = status;
  }
}

export const invalidInput = (fields) =>
  new Problem('invalid_input', { fields });

/** Unwraps the result of a check from rules/, or throws its 400. */
export function valid({ fields, value }) {
  if (fields) throw invalidInput(fields);
  return value;
}
