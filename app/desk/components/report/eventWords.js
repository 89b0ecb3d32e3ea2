import { joined } from '../../../src/shared.js';
import { OUTCOMES, PRIORITIES, STATUSES } from '../../labels.js';

const ACTS = {
  addendum: 'Addendum from the premises',
  agency_message: 'Message to the reporter',
  note: 'Private note',
  reopened: 'Reopened',
  reporter_message: 'Added by the reporter',
};

const MOVES = {
  status: ({ from, to }) => `Status from ${STATUSES[from]} to ${STATUSES[to]}`,
  outcome: ({ to }) => `Outcome: ${OUTCOMES[to]}`,
  priority: ({ from, to }) =>
    `Priority from ${PRIORITIES[from]} to ${PRIORITIES[to]}`,
  assignee: ({ to }) => (to ? `Assigned to ${to}` : 'Unassigned'),
  caseNumber: ({ to }) => (to ? `Case number ${to}` : 'Case number removed'),
  businessId: ({ to }) =>
    to ? 'Attached to a business' : 'Detached from its business',
  duplicateOf: ({ to }) =>
    to ? 'Marked as a duplicate' : 'No longer a duplicate',
  hold: ({ to }) => (to ? 'Put on hold' : 'Hold lifted'),
};

/** What an event of the history did, in a line. */
export const summaryOf = ({ data, type }) =>
  joined(
    [
      ACTS[type],
      ...Object.entries(MOVES).map(
        ([name, inWords]) => data[name] && inWords(data[name]),
      ),
    ],
    ' · ',
  );

/** What someone wrote with it. */
export const textOf = ({ data: { policeCaseNo, reason, text } }) =>
  joined(
    [text, reason, policeCaseNo && `Police case number: ${policeCaseNo}`],
    '\n',
  );

/** The reviewer who did it. A reporter is never named here. */
export const reviewerOf = ({ actor }) => actor !== 'reporter' && actor;
