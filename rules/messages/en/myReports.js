const KEEPS_TRYING = 'The app keeps trying while it is open.';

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
  codeInside: 'Its code shows only once, when you open it',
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
    'Your photos are not sent yet. While the app is open, it adds them as soon as the server has room.',
  private: 'Private',
  privateWaiting:
    'My Reports lists it only as “Private”. Once it is sent, open it there to see its code. It is then erased from this device.',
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
      filedWithAddition:
        '$t(myReports.remove.warnings.filed) What you added and is not sent yet will be deleted.',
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
  unread: { read: 'Read it', title: 'You have a new message from the agency' },
  unsent: {
    additionLimit: {
      text: 'No more can be added to this report for now. The app will try again later.',
      title: 'Will send later',
    },
    busy: {
      text: 'The server has had too many reports from this network. The app will send this one later, while it is open.',
      title: 'Will send later',
    },
    dailyLimit: {
      text: 'One device can send {{max}} reports a day. The app will send this one when it is open after midnight.',
      title: 'Will send tomorrow',
    },
    device: {
      text: 'Free some storage if it is full. The app keeps trying while it is open.',
      title: 'This device could not read or save it',
    },
    edited: {
      text: 'It will not be sent until you edit it and submit it again.',
      title: 'Stopped so that you can edit it',
    },
    keptApart: {
      text: 'Named and anonymous reports that arrive together could be matched to one person. The app will send this one within an hour, if it is open.',
      title: 'Waiting, for your privacy',
    },
    noRoom: {
      text: KEEPS_TRYING,
      title: 'The server has no room for photos right now',
    },
    offline: {
      text: 'The app will send it when it is open and connected.',
      title: 'Will send when online',
    },
    refused: {
      text: '{{problems}}',
      title: 'The server could not accept it',
    },
    saved: 'It is saved on this device.',
    sending: {
      text: 'Keep the app open until it is sent.',
      title: 'Sending…',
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
      text: 'Remove a photo and submit it again. Once it is filed, you can add photos one at a time.',
      title: 'Too large for the server',
    },
  },
  yourReport: 'Your Report',
};
