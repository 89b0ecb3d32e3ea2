import assert from 'node:assert/strict';
import { it } from 'node:test';
import { primaryKeyOf } from '../../platform/db/encryption/backlog.js';
import { ENCRYPTED } from '../../platform/db/encryption/columns.js';
import { onEachDatabase } from '../support/databases.js';

// Tables of public data, or of the server's own bookkeeping.
const PLAIN_TABLES = `
  address_points address_ranges aliases businesses editions encryption_backlog
  encryption_key license_refresh permit_keys reviewer_notices street_files
  street_tiles violations withdrawn_violations`;

// Ids, times, choices from a list, facts of the license file, reviewers' own
// addresses, and hashes that are keyed or of something random.
const PLAIN = {
  accounts: 'id created_at language counties',
  audit_record: 'at action subject_id',
  auth_codes: 'permit_number',
  breach_copies: 'report_id user_id message_id',
  breach_reports: `id ref_code user_id permit_number holder_id occurred_at
    trade_name owner_name address county time_zone filer_role submitted_at
    confirmation_id due_at permit_class legacy_number proved_owner`,
  case_words: 'words',
  cases: `kind status category county outcome assignee received_at received_day
    closed_at occurred_at id ref_code business_id case_number duplicate_of
    priority_rule night channel`,
  complaints: `id ref_code business_id location_precision category occurred_at
    time_zone created_at follow_up_key_hash county language`,
  counters: 'key expires_at',
  distrusted_mailboxes: 'holder_id',
  employee_mailboxes: 'holder_id',
  erased_complaints: 'ref_code follow_up_key_hash',
  holder_domains: 'holder_id domain',
  outbox: 'id sending_id state due_at hold_ends_at report_id refused_since',
  permit_links: `id user_id permit_number holder_id role state proof
    letter_code_hash letter_issued_at requested_at linked_at proved_for
    letter_asked_at revoked_for proved_owner unlinked_at`,
  photos: 'id complaint_id addition_id',
  plain_counters: 'key expires_at',
  report_events: 'id type actor at',
  second_factors: 'user_id',
  secrets: 'name',
  service_tokens: 'name token_hash created_at',
  sessions: 'token_hash user_id last_used_day review_until',
  sign_in_codes: 'id email_hash code_hash long_code_hash expires_at',
};

const names = (text = '') => text.trim().split(/\s+/);
const isNumber = ({ dataType }) => /int|double|float/i.test(dataType);
const isPartOfIndex = (table) => table.startsWith('case_words_');

onEachDatabase('the list of encrypted columns', ({ newDatabase }) => {
  it('leaves out no text or bytes but what is known to be harmless', async () => {
    const { db } = await newDatabase();
    const undecided = (await db.introspection.getTables())
      .filter(
        ({ name }) =>
          !names(PLAIN_TABLES).includes(name) && !isPartOfIndex(name),
      )
      .flatMap(({ columns, name: table }) => {
        const decided = [...names(PLAIN[table]), ...(ENCRYPTED[table] ?? [])];
        return columns
          .filter(
            (column) => !isNumber(column) && !decided.includes(column.name),
          )
          .map(({ name }) => `${table}.${name}`);
      });
    assert.deepEqual(
      undecided,
      [],
      'Add these to ENCRYPTED, or to PLAIN here.',
    );
  });

  it('names only columns that exist, in tables with a primary key', async () => {
    const { db } = await newDatabase();
    for (const [table, columns] of Object.entries(ENCRYPTED)) {
      await db.selectFrom(table).select(columns).execute();
      assert.notDeepEqual(await primaryKeyOf(db, table), [], table);
    }
  });
});
