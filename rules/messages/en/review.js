export default {
  assignee: 'Name a person or an office.',
  businessId: 'Give the id of a business on record.',
  caseNumber: 'Enter the case number.',
  cursor: 'This server has given out no such cursor. Start again without one.',
  day: 'Give a day as YYYY-MM-DD.',
  duplicateOf:
    'Give the id or the reference code of another report of this kind, which is not itself a duplicate.',
  hasOutcome: 'This report was closed with another outcome. Reopen it first.',
  ids: 'Give the ids of 1 to 500 reports.',
  noChange: 'Say what to change.',
  notClosed: 'This report is not closed.',
  outcomeCloses: 'Only a closed report has an outcome.',
  reason: 'Say why the report is reopened.',
  text: 'Write the text.',
  unknownField: 'This is not a known parameter.',
  version: 'Give the version as the report showed it.',
};
