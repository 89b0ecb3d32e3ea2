export default {
  addendum: {
    add: 'Add to this report',
    added: 'Addendum filed.',
    alreadyFiled:
      'An earlier version of this addendum was already filed. Your later changes were not sent.',
    count_one: '{{count}} addendum, below',
    count_other: '{{count}} addenda, below',
    heading: 'Addendum {{number}}',
    intro:
      'The report itself never changes. What you add is dated, kept with it and confirmed by e-mail.',
    noCaseNumber: 'Leave it empty if it has not changed.',
    placeholder: 'A correction, or something you learned later',
    submit: 'Submit addendum',
    text: 'What do you want to add?',
    textOf: 'Text of addendum {{number}}',
  },
  agency: {
    asks: 'Question from the agency',
    closed: 'Closed.',
    howToAnswer: 'To answer, choose “Add to this report”.',
    title: 'From the agency',
  },
  confirmation: {
    pending: 'Confirmation pending',
    resend: 'Resend',
    resending: 'The confirmation is being sent to {{email}}.',
    sent: 'Confirmation sent',
  },
  deadline: {
    asap: 'Report as soon as possible.',
    dueBy: 'Due by {{weekday}} {{time}} ({{day}})',
    late: 'Filed late',
    onTime: 'Filed on time',
    passed:
      'That has passed. A late report is still accepted: report as soon as possible.',
  },
  draft: {
    checkTime: 'Check the premises, and the date and time of the incident.',
    continue: 'Continue your draft',
    findPremises: 'Business name or permit number',
    otherPremises: 'Find other premises',
    resumed: 'This is a draft from earlier',
    resumedFrom: 'This is your draft from {{time}}',
    timeNotSet:
      'You never set the date and time, so they show the present. If the incident was earlier, change them.',
    write: 'Write the report now',
  },
  errors: {
    afterReceipt:
      'That time is in the future. Your device’s clock may be fast: enter the true date and time.',
    dailyLimit:
      'This permit has had its {{max}} reports for today, so this one was not filed. Send it to {{channel}}.',
    emptyAddendum: 'Write what you want to add, or enter a police case number.',
    injuries: 'Say whether anyone was injured.',
    locationOnPremises: 'Say where on the premises it happened.',
    notYours:
      'Only the person who filed this report, or a linked holder of its permit, can open it.',
    policeCalled: 'Say whether the police were called.',
    policeCaseNo: 'Enter the police case number, or “not issued yet”.',
    premises: 'Choose the premises.',
    resends:
      'The confirmation was resent several times already. The report is filed; try the e-mail again in an hour.',
    serious: 'Choose Yes or No. The deadline depends on it.',
  },
  facts: {
    address: '$t(common.address)',
    at: 'Added',
    contact: 'Contact person',
    county: 'County',
    description: 'What happened, as reported',
    dueAt: 'Deadline',
    filerEmail: '$t(common.email)',
    filerName: 'Name',
    filerRole: 'Role',
    injuries: 'Anyone injured',
    late: 'Received after the deadline',
    legacyNumber: 'Legacy number',
    locationOnPremises: 'Where on the premises',
    occurredAt: '$t(common.dateAndTime)',
    ownerName: 'Owner',
    permitClass: 'Permit class',
    permitNumber: 'Permit number',
    personsInvolved: 'Persons involved',
    policeAgency: 'Police agency and officers',
    policeCalled: 'Police called',
    policeCaseNo: 'Police case number',
    serious: 'Shooting, stabbing, murder or serious bodily injury',
    submittedAt: 'Received',
    tradeName: 'Trade name',
    witnesses: 'Witnesses',
  },
  form: {
    alreadyFiled:
      'Its reference code is {{refCode}}. Anything that you changed after sending it was not filed: you can add it to that report.',
    caseNumberHint:
      'If there is none so far, write “not issued yet”. You can add it later.',
    changePremises: 'Change premises',
    checkAgain: 'Check again',
    confirmationGoesTo: 'The confirmation goes to {{email}}.',
    contact: 'Contact person and phone (optional)',
    descriptionPlaceholder:
      'What happened, who was involved, and what staff did',
    fileThisToo: 'File this version too',
    filedMeanwhile:
      'Your last report was filed, with reference code {{refCode}}.',
    injuries: 'Was anyone injured?',
    isFiled: 'This report is already filed.',
    location: 'Location on the premises',
    locationPlaceholder: 'Patio, bar, parking lot',
    needsConnection: 'Filing needs a connection.',
    people: 'Witnesses and contact',
    persons: 'Number of persons involved',
    police: 'Police',
    policeAgency: 'Police agency and officers (optional)',
    policeCalled: 'Were the police called?',
    serious: 'Was it a shooting, stabbing, murder or serious bodily injury?',
    startAnother: 'Start a new report',
    witnesses: 'Witnesses (optional)',
    witnessesPlaceholder: 'Names, and how to reach them',
  },
  list: {
    allPremises: 'All premises',
    choose: 'Filter by premises',
    count_one: '{{count, number}} report',
    count_other: '{{count, number}} reports',
    empty: 'No reports here',
    emptyText:
      'Reports that you or your employees file for these premises appear here.',
    export: 'Export CSV',
    failed: 'Could not load the reports',
    kind: 'Breach of peace',
    link: 'Breach reports by premises',
    linkDetail: 'Filter them, or export CSV',
    notOpened:
      'No app took the file. Install a spreadsheet app, or export from a browser.',
    title: 'Breach reports',
  },
  notFiled: {
    draftOnly:
      'E-mail this to the regulator now, or file it here once you are linked to the permit.',
    inactive:
      'The state’s records do not show this permit as active, so the app cannot file a report for it.',
    maybe:
      'Your last try got no answer, so do not count this report as filed until you see a reference code. Submitting it again never files it twice.',
    noConnection: 'No connection',
    notLinked: 'Your account is not linked to the premises of this report.',
    nothing: 'Nothing has been filed.',
    offline: 'This report needs a connection. What you type is kept.',
    pending: 'You can file here once your request is approved.',
    revoked: 'Your link to the permit was revoked.',
    unconfirmed: 'Not confirmed',
  },
  otherChannel: {
    button: 'E-mail the regulator',
    cannotFile: 'Cannot file here in time?',
    filedNothing: 'The app has filed nothing.',
    intro: 'I am reporting a breach of the peace under 16 TAC §35.1.',
    outcomes: {
      copied:
        'You must send the e-mail yourself, to {{channel}}. The report is copied: paste it into the e-mail first.',
      inMail:
        'You must send the e-mail yourself, to {{channel}}. If no mail app opened, share or copy the text.',
      notCopied:
        'You must send the e-mail yourself, to {{channel}}. Copy the report below, and paste it into the e-mail first.',
    },
    pasteHere: '(Paste the report from the app here before you send this.)',
    shareText: 'Share or copy the text',
    text: 'If you cannot file here in time, report to {{channel}}.',
    textLabel: 'Text of the e-mail',
    writtenIn: 'Written in the Liquor Search app ({{appAddress}}).',
  },
  outcomes: {
    action_taken: 'The agency took action.',
    duplicate: 'This incident had already been reported.',
    no_violation_found: 'The agency found no violation.',
    not_enough_information: 'The report did not have enough information.',
    referred: 'It was passed on to another agency.',
  },
  receipt: {
    failed: {
      text: 'The report is filed. Open it to resend the e-mail, or to share or print it as your proof.',
      title: 'Submitted, but the e-mail to {{email}} failed',
    },
    pending: {
      text: 'The report is filed. The e-mail has not gone out yet.',
      title: 'Submitted, confirmation to {{email}} pending',
    },
    sent: {
      text: 'Keep that e-mail as your proof.',
      title: 'Submitted, confirmation e-mailed to {{email}}',
    },
  },
  record: {
    authorized:
      'This is the record of an authorized incident report under 16 TAC §35.1.',
    entered:
      'The agency entered this report, which reached it outside the app.',
    failed: 'Could not open the report',
    name: 'Breach of peace report',
    open: 'Open the report',
    print: 'Print',
    status: 'Status',
  },
  roles: {
    employee: 'Authorized employee',
    holder: 'Permit holder',
  },
  sections: {
    filer: 'Reported by',
    incident: 'Incident',
    premises: 'Premises',
    receipt: 'Filing',
  },
  whatToReport: {
    cases: {
      called: 'Police or medics were called.',
      gun: 'Someone fired a gun.',
      hurt: 'Someone was hurt, or threatened with a weapon.',
      property: 'Property was destroyed, and that was reported to police.',
    },
    rule: 'This is a summary. The rule itself (16 TAC §35.1) decides.',
    title: 'What must be reported?',
  },
};
