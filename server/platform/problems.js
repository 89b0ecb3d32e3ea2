import { message } from '../../rules/messages/message.js';
import { translator } from '../../rules/messages/translator.js';

// Every error that the API can answer with. Its title is `problems.CODE` in the catalog.
const STATUSES = {
  invalid_input: 400,
  sign_in_required: 401,
  wrong_sign_in_code: 401,
  second_factor_required: 401,
  wrong_second_factor: 401,
  link_required: 403,
  holder_required: 403,
  reviewer_required: 403,
  supervisor_required: 403,
  outside_counties: 403,
  read_only_token: 403,
  wrong_auth_code: 403,
  wrong_letter_code: 403,
  not_found: 404,
  permit_not_found: 404,
  upload_stalled: 408,
  permit_not_active: 409,
  status_moves_forward: 409,
  changed_meanwhile: 409,
  report_state_conflict: 409,
  link_state_conflict: 409,
  no_mailing_address: 409,
  second_factor_exists: 409,
  report_erased: 410,
  id_reused: 422,
  daily_limit: 429,
  too_many_additions: 429,
  too_many_tries: 429,
  too_many_requests: 429,
  internal_error: 500,
  mail_unavailable: 503,
  newer_database: 503,
  unavailable: 503,
  no_room_for_photos: 507,
};

function titleOf(code, retryAfter) {
  if (code !== 'too_many_tries') return `problems.${code}`;
  const minutes = Math.ceil(retryAfter / 60);
  return minutes > 90
    ? message('problems.waitHours', { count: Math.ceil(minutes / 60) })
    : message('problems.waitMinutes', { count: minutes });
}

/**
 * An RFC 9457 problem. `title` and each of `fields` are messages. `retryAfter`
 * (seconds) becomes the Retry-After header, and other `details` join the body.
 */
export class Problem extends Error {
  constructor(
    code,
    { fields, retryAfter, title = titleOf(code, retryAfter), ...details } = {},
  ) {
    super(translator()(title));
    this.code = code;
    this.details = details;
    this.messages = { title, fields };
    this.retryAfter = retryAfter;
    this.statusCode = STATUSES[code];
  }

  /** `messages` lets the app say the same in whichever language it is in later. */
  bodyIn(language) {
    const t = translator(language);
    const { code, details, messages, statusCode: status } = this;
    const fields =
      messages.fields &&
      Object.fromEntries(
        Object.entries(messages.fields).map(([name, text]) => [name, t(text)]),
      );
    return {
      status,
      code,
      title: t(messages.title),
      fields,
      ...details,
      messages,
    };
  }
}

export const invalidInput = (fields) =>
  new Problem('invalid_input', { fields });

/** Unwraps the result of a check from rules/, or throws its 400. */
export function valid({ fields, value }) {
  if (fields) throw invalidInput(fields);
  return value;
}
