const KEEPS_TRYING =
  'It is saved on this device, and the app keeps trying while it is open.';

export default {
  addedByCode: 'Report added by its code',
  additionLost: {
    text: 'The server may have been restored from an older backup. Add it again, or nobody will read it.',
    title: 'The server does not have what you last added',
  },
  anonymous: 'Anonymous',
  cancelling: {
    tag: 'Checking',
    text: 'Its text and photos are deleted from this device. The answer shows here once the server can be reached.',
    title: 'Checking whether it had already arrived',
  },
  changesNotSent:
    'An earlier version was already filed. Sending these changes files a second report.',
  codeInside: 'Open it to see its code, once',
  earlierVersion: {
    label: 'Earlier version of a report',
    text: 'It was filed as you first submitted it. Your changes are listed in My Reports as not sent.',
    title: 'An earlier version had already arrived',
  },
  edit: 'Edit',
  empty: {
    text: 'Reports that you file appear here, with their reference codes and status.',
    title: 'No reports yet',
  },
  filed:
    'Your report about {{place}} was filed. Follow it in My Reports on this device.',
  filedAnonymously:
    'Your report about {{place}} was filed anonymously. Follow it in My Reports on this device.',
  fix: 'Fix and resend',
  goThere: 'Go to My Reports',
  home: {
    breach: 'Your breach of peace report has no reference code yet',
    continue: 'Continue it',
    draft: 'You have an unfinished report',
    draftText: 'It is not sent until you submit it.',
    failed_one: '{{count}} report could not be sent',
    failed_other: '{{count}} reports could not be sent',
    look: 'Take a look',
    queued_one: '{{count}} report waiting to be sent',
    queued_other: '{{count}} reports waiting to be sent',
    seeWhy: 'See why',
    unfinishedTask: 'Something did not finish',
  },
  lost: {
    again: 'Report again',
    tag: 'Not on the server',
    text: 'The server may have been restored from an older backup. Nobody will read this report unless you file it again.',
    title: 'The server does not have this report',
  },
  mayHaveGone:
    'It may already have been filed, and the server cannot be asked now. Try again when you are connected.',
  noCode: 'No code yet',
  notHere: 'This report is no longer on this device',
  photosLost: {
    text_one:
      'Its file was no longer on this device. The rest was sent. You can add a photo from the report’s page.',
    text_other:
      'Their files were no longer on this device. The rest was sent. You can add photos from the report’s page.',
    title_one: '{{count}} photo was not sent',
    title_other: '{{count}} photos were not sent',
  },
  photosWait:
    'Your photos are saved on this device. The app adds them to the report when the server has room, while it is open.',
  private: 'Private',
  privateWaiting:
    'Until it is sent, it shows only as “Private” in My Reports. Open it there later to see its code, and it is erased.',
  remove: {
    code: 'Remove {{refCode}}',
    place: 'Remove the report about {{place}}',
    question: 'Remove from this device?',
    warnings: {
      addition:
        'It will be deleted from this device and not sent again. If it has already arrived, it stays on the report.',
      cancelling:
        'The app will stop checking, so you will not learn whether it was filed.',
      filed:
        'The report stays filed, but this device will forget it, its reference code and its key.',
      lost: 'This device will forget the report and its reference code.',
      unsent:
        'It will be deleted from this device and not sent again. If it has already arrived, the app will tell you.',
    },
    yes: 'Remove it',
  },
  removed: 'A report that you removed',
  replaceDraft: {
    text: 'Editing this one deletes the unfinished one.',
    yes: 'Delete it and edit',
  },
  sendNow: 'Send now',
  sendWithoutPhotos: 'Send now, add photos later',
  signIn: 'Sign in',
  signInExpired:
    'Your sign-in has expired. Sign in again to update your breach of peace reports.',
  stale: 'These are the last statuses that this device saw.',
  stopped: 'The report was stopped. It was not filed.',
  submitted: 'Report submitted',
  tabs: { breach: 'Breach of peace', violations: 'Violations' },
  tooLate: {
    text: 'It stays filed, so its code is kept here. To take it back, tell the agency from the report’s page.',
    title: 'The report had already arrived',
  },
  tooLateToEdit:
    'It had already been filed, so it cannot be edited. You can add to it.',
  trial: 'Trial: reached no regulator',
  unsent: {
    additionLimit: {
      text: 'This report has had as many additions as it can take for now. This one is saved, and the app will try again.',
      title: 'Will send later',
    },
    busy: {
      text: 'The server has had too many reports from this network. This one is saved, and goes out by itself later, while the app is open.',
      title: 'Will send later',
    },
    dailyLimit: {
      text: 'One device can send {{max}} reports a day. This one is saved, and goes out when the app is open after midnight.',
      title: 'Will send tomorrow',
    },
    device: {
      text: 'Free some storage if it is full. The app keeps trying while it is open.',
      title: 'This device could not read or save it',
    },
    edited: {
      text: 'You began to change it. It goes out when you submit it again.',
      title: 'Your changes are not sent',
    },
    keptApart: {
      text: 'Named and anonymous reports that arrive together could be matched to one person. This one goes by itself within an hour, if the app is open.',
      title: 'Waiting, for your privacy',
    },
    noRoom: {
      text: KEEPS_TRYING,
      title: 'The server has no room for photos right now',
    },
    offline: {
      text: 'It is saved on this device, and goes out by itself while the app is open and connected.',
      title: 'Will send when online',
    },
    refused: {
      text: '{{problems}}',
      title: 'The server could not accept this report',
    },
    sending: {
      text: 'It is saved on this device. Keep the app open until it is sent.',
      title: 'Sending your report…',
    },
    server: {
      text: KEEPS_TRYING,
      title: 'The server cannot take it right now',
    },
    slow: {
      text: `The connection stalled. ${KEEPS_TRYING}`,
      title: '$t(myReports.unsent.offline.title)',
    },
    tooLarge: {
      text: 'It is saved on this device. Take out a photo and submit it again; you can add photos one at a time once it is filed.',
      title: 'Too large for the server',
    },
  },
  yourReport: 'Your Report',
};
