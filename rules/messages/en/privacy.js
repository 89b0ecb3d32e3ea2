export default {
  contact: 'Questions about your data or this notice: {{contact}}',
  kept: {
    accounts:
      'An account: your e-mail address, name, language and linked permits. You need none to search or to report a violation.',
    breachReports:
      'A breach of peace report: its answers and addenda, and who filed it.',
    complaints:
      'A violation report: what you write, your photos, a position only if you choose to send it, and the hour it arrived. With anonymous off, also your name, how to reach you, your language and the exact time.',
    encrypted:
      'What you write, who you are and your photos are stored encrypted, so a copy of the database does not show them. Whoever controls the running server can read them.',
    searches:
      'It does not keep your searches, your network address, or the position that you use to find nearby businesses.',
    title: 'What the server keeps',
  },
  link: 'Privacy notice',
  runBy: 'This service is run by {{agencyName}}.',
  title: 'Liquor Search privacy notice',
  trialContact: 'ask whoever runs this trial.',
  use: {
    deleting:
      'An account is kept until you delete it, in Settings. The breach of peace reports that you filed are the agency’s records, and stay.',
    erasing:
      'Reports are kept until the agency erases them, which it can do once they are closed. An erased report leaves its code, category, county, dates and outcome.',
    maps: 'On a phone, Apple or Google draws the map, and learns which area is on screen.',
    nobodyElse: 'The app has no advertising, analytics or tracking.',
    readers:
      'The agency’s reviewers and its case system read reports. A permit’s holders see its breach of peace reports, and never a violation report. The agency may give a copy of a report to another agency, or to someone who asks under public records law.',
    title: 'Who sees it, and for how long',
  },
};
