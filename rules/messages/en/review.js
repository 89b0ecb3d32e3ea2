export default {
  assignee: 'Name a person or an office.',
  businessId: 'Give the id of a business on record.',
  caseNumber: 'Enter the case number.',
  duplicateOf: 'Give the id or the reference code of another report.',
  reason: 'Say why the report is reopened.',
  text: 'Write the text.',
  version: 'Give the version as the report showed it.',
};
