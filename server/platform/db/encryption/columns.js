// The columns that are encrypted, by their names in SQL. Queries write and read
// them as plain values, but cannot filter, sort, group or join on them.
//
// To add one, name it here. Its table needs a primary key. If a released version
// has stored values in it, the migration also puts the table in
// `encryption_backlog`.
export const ENCRYPTED = {
  accounts: ['email', 'display_name'],
  audit_record: ['actor', 'detail'],
  auth_codes: ['code'],
  breach_reports: [
    'fingerprint',
    'location_on_premises',
    'description',
    'police_case_no',
    'police_agency',
    'contact',
    'witnesses',
    'filer_name',
    'filer_email',
  ],
  cases: ['priority_words'],
  complaints: [
    'fingerprint',
    'place_name',
    'place_address',
    'lat',
    'lon',
    'description',
    'reporter_name',
    'reporter_email',
    'reporter_phone',
  ],
  distrusted_mailboxes: ['mailbox'],
  employee_mailboxes: ['mailbox'],
  last_mail_failure: ['reason'],
  outbox: ['recipient', 'subject', 'text', 'html'],
  photos: ['jpeg'],
  report_events: ['fingerprint', 'data'],
  second_factors: ['secret'],
  secrets: ['value'],
};

/**
 * In columns of these names equal values are stored alike, so that `=` and `in`
 * find them and an index can keep them unique.
 */
export const DETERMINISTIC = new Set(['actor', 'email', 'mailbox']);

/** Columns of these names hold numbers, which are stored as text. */
export const NUMBERS = new Set(['lat', 'lon']);

/**
 * Small tables whose old rows are encrypted before the database is used. A unique
 * index would take a plain value and its encrypted form for two.
 */
export const ENCRYPTED_AT_ONCE = [
  'accounts',
  'distrusted_mailboxes',
  'employee_mailboxes',
  'secrets',
];
