import { displayName } from '../../../../rules/licensedNames.js';
import { joined } from '../../../src/shared.js';
import { CHANNELS, OUTCOMES, PRIORITIES, STATUSES } from '../../labels.js';

const ACTS = {
  addendum: 'Addendum from the premises',
  agency_message: 'Message from the agency',
  entered: 'Entered',
  note: 'Private note',
  reopened: 'Reopened',
  reporter_message: 'Added by the reporter',
  undone: 'Undone',
};

const businessNamed = (name) => (name ? displayName(name) : 'a business');

const CHANGES = {
  channel: (channel) => `Came by: ${CHANNELS[channel]}`,
  status: ({ from, to }) => `Status from ${STATUSES[from]} to ${STATUSES[to]}`,
  outcome: ({ to }) => (to ? `Outcome: ${OUTCOMES[to]}` : 'Outcome removed'),
  priority: ({ from, to }) =>
    `Priority from ${PRIORITIES[from]} to ${PRIORITIES[to]}`,
  assignee: ({ to }) => (to ? `Assigned to ${to}` : 'Unassigned'),
  caseNumber: ({ to }) => (to ? `Case number ${to}` : 'Case number removed'),
  businessId: ({ from, fromName, to, toName }) => {
    const [was, is] = [fromName, toName].map(businessNamed);
    if (!to) return `Detached from ${was}`;
    return from ? `Moved from ${was} to ${is}` : `Attached to ${is}`;
  },
  duplicateOf: ({ to, toCode }) =>
    to ? `Duplicate of ${toCode ?? 'another report'}` : 'No longer a duplicate',
  hold: ({ to }) => (to ? 'Put on hold' : 'Hold lifted'),
};

/** What an event of the history did, in a line. */
export const summaryOf = ({ data, type }) =>
  joined(
    [
      ACTS[type],
      ...Object.entries(CHANGES).map(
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

export const isAddition = ({ actor }) => actor === 'reporter';

/** The reviewer who did it. A reporter is never named here. */
export const reviewerOf = (event) => !isAddition(event) && event.actor;
