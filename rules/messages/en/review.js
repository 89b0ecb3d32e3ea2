export default {
  assignee: 'Name a person or an office.',
  breachStays:
    'A breach of peace report stays with the business of its permit.',
  businessId: 'Give the id of a business on record.',
  caseNumber: 'Enter the case number.',
  cursor: 'This server has given out no such cursor. Start again without one.',
  day: 'Give a day as YYYY-MM-DD.',
  duplicateOf:
    'Give the id or the reference code of another report of this kind, which is still open.',
  duplicateOutcome: 'A report with an original is closed as a duplicate.',
  hasOutcome: 'This report was closed with another outcome. Reopen it first.',
  ids: 'Choose 1 to 500 reports, or all that the filters match.',
  noChange: 'Say what to change.',
  noReviewer: 'No reviewer has this address.',
  notClosed: 'This report is not closed.',
  otherTotal: 'Another number of reports matches by now. Nothing was changed.',
  outcomeCloses: 'Only a closed report has an outcome.',
  reason: 'Say why the report is reopened.',
  text: 'Write the text.',
  unknownField: 'This is not a known parameter.',
  version: 'Give the version as the report showed it.',
};
