export default {
  addingPhoto: 'Adding your photo…',
  alreadySubmitted:
    'This report was already submitted in another window, and is in My Reports. Submitting it again files a second report.',
  businessFailed: 'Could not load that business',
  chooseBusiness: 'Choose a Business',
  descriptionPlaceholder:
    'Who was involved, what they did, and where in the building',
  discard: {
    button: 'Discard this report',
    no: 'Keep it',
    text: 'What you have entered will be deleted from this device.',
    title: 'Discard this report?',
    yes: 'Discard',
  },
  editing: 'This is a draft again, and is not sent until you submit it.',
  errors: {
    address: 'Enter the address, or the street and city.',
    business: 'Choose a business, or type its name and address.',
    category: 'Choose what happened.',
    contact: 'Enter an e-mail address or a phone number.',
    placeName: 'Enter the name of the place.',
  },
  notSaved:
    'The report could not be saved on this device, so it was not sent. Free some storage, then submit it again.',
  place: {
    addressPlaceholder: 'Street and city',
    change: 'Change',
    find: 'Find the business',
    findInstead: 'Find it in search instead',
    name: 'Name of the place',
    type: 'Type a place',
  },
  position: {
    add: 'Use my location',
    added: 'Location added',
    addedText: 'It will be sent as the place of the incident.',
    hint: 'Optional. Your position is sent as the place of the incident, so use it only while you are there.',
    remove: 'Remove location',
    skip: 'Skip location',
    troubles: {
      approximate:
        'This device gave only an approximate location, so it was not added. Turn on precise location, or send the report without it.',
      denied:
        'Location is off for this app. The report can be sent without it.',
      place_changed: 'Your location was removed, because the place changed.',
      unavailable:
        'Your location could not be found. The report can be sent without it.',
    },
    wait: 'Your location is still being found. Wait for it or skip it, then submit again.',
  },
  reporter: {
    anonymous: 'Report anonymously',
    anonymousHint:
      'Your name and account are not sent, but what you write or photograph can still show who you are.',
    mailComes: 'E-mails about this report will come to this address.',
    namedHint:
      'Give your name, and an e-mail address or a phone number. They go to the agency, and the app shows them to nobody else.',
    noMail:
      'The app sends no e-mail about this report, but a reviewer may still write to you.',
    phone: 'Phone',
  },
  steps: {
    category: 'What happened?',
    description: 'What did you see?',
    photos: 'Photos (optional)',
    place: 'Where did it happen?',
    reporter: 'About you',
    time: 'When?',
  },
  timeNote: 'Set the minute too, if you know it.',
  unfinished: {
    about: 'It is about {{place}}. Starting a new report deletes it.',
    no: 'Finish that one',
    noPlace: 'It names no place yet. Starting a new report deletes it.',
    title: 'You have an unfinished report',
    yes: 'Start a new one',
  },
};
