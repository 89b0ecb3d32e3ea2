export default {
  changed_meanwhile:
    'Someone else changed this in the meantime. Look at it again.',
  daily_limit: 'The daily limit of reports has been reached.',
  holder_required: 'Only a linked permit holder can do this.',
  id_reused: 'An earlier version of this report was already filed.',
  internal_error: 'Something went wrong on the server.',
  invalid_input: 'Some of what you entered needs fixing.',
  link_required: 'Your account is not linked to this permit.',
  link_state_conflict: 'The link is not in a state that allows this.',
  mail_unavailable: 'The e-mail could not be sent. Try again shortly.',
  newer_database:
    'This server is older than its database, and must be upgraded. Try again shortly.',
  no_mailing_address:
    'The license file has no mailing address for this permit.',
  no_room_for_photos:
    'The server has no room for photos right now. Send this without them, and add them later.',
  not_found: 'Not found.',
  outside_counties:
    'This report is not in your counties, and is not assigned to you.',
  permit_not_active: 'Permit not active',
  permit_not_found: 'No permit has that number.',
  read_only_token: 'This token can only read.',
  report_erased: 'This report was closed and has been erased.',
  report_state_conflict: 'The report is not in a state that allows this.',
  reviewer_required: 'Only a reviewer can do this.',
  second_factor_exists:
    'An authenticator app is already set up for this account.',
  second_factor_required:
    'Enter the code from your authenticator app to continue.',
  sign_in_required: 'Sign in to continue.',
  status_moves_forward: 'A status can only move forward.',
  supervisor_required: 'Only a supervisor can do this.',
  too_many_additions: 'No more can be added to this report for now.',
  too_many_requests: 'Too many requests. Try again shortly.',
  unavailable: 'The server cannot take this right now. Try again shortly.',
  upload_stalled:
    'The upload stopped before it was complete. Nothing was stored.',
  waitHours: 'Too many tries. Try again in {{count}} hours.',
  waitMinutes_one: 'Too many tries. Try again in 1 minute.',
  waitMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
  wrong_auth_code:
    'That code is not right. Ask the permit holder for the current one.',
  wrong_letter_code: '$t(problems.wrong_sign_in_code)',
  wrong_second_factor:
    'That code is wrong, or was already used. Enter the next one that the app shows.',
  wrong_sign_in_code: 'That code is wrong or has expired.',
};
