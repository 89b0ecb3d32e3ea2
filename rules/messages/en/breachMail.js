export default {
  addendumHeading: 'Addendum to a breach of peace report',
  addendumStatement:
    'Received by {{agency}} on {{received}}, as an addendum to the report with this code. The report itself is unchanged. Keep this e-mail with its confirmation.',
  addendumSubject:
    'Addendum to breach of peace report {{refCode}} received: {{tradeName}}',
  closed: {
    heading: 'Report {{refCode}} was closed',
    text: 'If there is more to tell, open this breach of peace report under My Reports in the app, and choose “Add to this report”.',
  },
  copy: 'You get this copy as a linked holder of the permit.',
  message: {
    heading: 'The agency has a question about report {{refCode}}',
    text: 'To read it, open this breach of peace report under My Reports in the app. Answer with “Add to this report”.',
  },
  statement:
    'Received by {{agency}} on {{received}}. This is the authorized incident report under the regulator’s administrative rules (16 TAC §35.1). Keep this e-mail as proof that you reported.',
  subject: 'Breach of peace report {{refCode}} received: {{tradeName}}',
  trialStatement:
    'This trial server received what follows on {{received}}. Outside a trial, this e-mail would be the authorized incident report. This one is not, and it meets no deadline: send a real breach of peace to {{channel}}. $t(terms.breachDeadline)',
};
