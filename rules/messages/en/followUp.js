export default {
  actions: {
    add: 'Add details or photos',
    answer: 'Answer',
    continue: 'Continue what you were adding',
  },
  addingReopens:
    'The report is closed, but reviewers are told of anything that you add.',
  addition: {
    hint: 'For your safety, you cannot read this again once it is sent.',
    label: 'What do you want to add?',
    send: 'Send',
    title: 'Add to Report',
  },
  additionUnsent: 'Addition not sent yet',
  byCode: {
    intro:
      'Follow a report that is not in My Reports, such as one that you filed on another device.',
    keepNothingHint: 'This device forgets the report when you leave its page.',
    keyHint:
      'Optional. The code alone shows the status; with the key you can also read messages and answer.',
    open: 'Add a report by its code',
    submit: 'Find the report',
    title: 'Add a Report',
    unknownCode: 'No violation report has that code. Check each character.',
    wrongKey: 'That key does not go with this code. Check each character.',
  },
  enterKey: 'Enter the key',
  fromAgency: 'The agency · {{when}}',
  fromYou: 'You · {{when}}',
  key: 'Follow-up key',
  meanings: {
    closed: 'The agency has finished with this report.',
    received:
      'A reviewer has seen it. Next, the agency decides how to look into it.',
    submitted: 'Your report has arrived. Next, a reviewer marks it received.',
    under_review:
      'The agency is looking into it, and may ask you a question here. When it is closed, the outcome shows here.',
  },
  messages: 'Messages',
  messagesOffline:
    'Messages are not kept on this device, so reading them takes a connection.',
  newMessage: 'New message',
  noMessages:
    'No messages yet. If the agency has a question, it asks here, so check back. The agency is not told when you look.',
  notSaved:
    'This could not be saved on the device. Free some storage, then try again.',
  notYet: '{{step}} (not yet)',
  obstacles: {
    erased:
      'This report was closed, and the agency has since erased it, with its messages. To tell more, file a new report.',
    keyNeverMade:
      'This report was filed before messages were possible, so only its status shows.',
    keyNotGiven:
      'The code alone shows the status. To read messages and answer, you need the follow-up key.',
    wrongKey: 'The key on this device does not open this report’s messages.',
  },
  outcomes: {
    action_taken: 'The agency took action.',
    duplicate:
      'This had already been reported, and is handled under the earlier report.',
    no_violation_found: 'The agency looked into it and found no violation.',
    not_enough_information:
      'There was not enough information to act on. If you know more, you can add it.',
    referred: 'It was passed on to another agency.',
  },
  progress: 'Progress',
  showKey: 'Show follow-up key',
  shownOnce: {
    text: 'Once you leave this screen, this device forgets the report, its code and its key.',
    title: 'This is shown only once',
  },
  whyWriteBoth:
    'Write down the code and the key somewhere safe. With both, you can read the agency’s messages and answer from any device. Nobody can recover them for you.',
  whyWriteCode: 'Write down the code: it shows the status on any device.',
  youAdded: 'You added to this report.',
};
