export default {
  calendar: 'Calendar',
  call: 'Call {{number}}',
  callsShow: 'Calls show in the phone’s history.',
  cannotHide: {
    content:
      'What you write or photograph. A detail that only you could know can point to you, and the agency may have to release a copy under public records law.',
    device:
      'The app on this phone, the site in its browser history, your calls and texts, and the photos in your gallery.',
    network:
      'That you used this service. Whoever runs the Wi-Fi or pays the phone bill can see that.',
    timing:
      'The moment that you send it: a reviewer on duty can see a report arrive. Afterward, an anonymous report shows only the hour.',
    title: 'What it cannot hide',
    watching: 'What you do on the phone, if someone has put spyware on it.',
  },
  emergency: 'In an emergency, call 911',
  exit: 'Exit',
  hides: {
    exit: 'Exit, at the top of the form, switches to a calendar at once. The house at its top brings you back.',
    identity:
      'An anonymous report carries no name or account, and your network address is not stored.',
    keepNothing:
      'With “Keep nothing on this phone”, no draft is saved, and the report is erased here once it is sent and you have seen its code.',
    photos: 'Photos lose their location and camera details.',
    publicity:
      'The app never shows your report to the public or to the business.',
    title: 'What the app hides',
  },
  home: 'Home',
  hotline: 'National Human Trafficking Hotline',
  hotlineText: 'Free and confidential, at any hour.',
  keepNothing: {
    isOn: '“Keep nothing on this phone” is on, so no draft is saved.',
    label: 'Keep nothing on this phone',
    offHint:
      'Turn this on if someone else may look at this phone. Otherwise your draft is saved here, and the report is listed in My Reports.',
    onHint:
      'No draft is saved, and leaving this form erases what you wrote. Once the report is sent you see its code one time, so be ready to write it down. Your keyboard may still learn the words that you type.',
    unsavedHint: 'Turn this on if someone else may look at this phone.',
  },
  leave: {
    code: {
      text: 'This device will forget them, and nobody can recover them for you.',
      title: 'Have you written down the code and the key?',
      yes: 'Leave and forget',
    },
    draft: {
      text: '“Keep nothing on this phone” is on, so what you have entered is not saved.',
      title: 'Leave and erase what you wrote?',
      yes: 'Leave and erase',
    },
    no: 'Stay',
  },
  noDialer: 'No phone app opened. Dial the number yourself.',
  safer: {
    device:
      'If someone may check this phone, use a device they cannot reach: a library computer, or a trusted friend’s phone.',
    title: 'A safer way',
    window:
      'Use a private browser window, stay off the business’s Wi-Fi, and close the window once you have your code.',
  },
  text: 'Text {{number}}',
  textsShow: 'Calls and texts show in the phone’s history.',
  unsaved: {
    blocked: {
      text: 'It blocks site data, so drafts, waiting reports and codes last only until this page is closed or reloaded.',
      title: 'This browser will keep nothing',
    },
    full: {
      text: 'It will be lost if the app closes. Free some storage on this device.',
      title: 'Your draft is not saved',
    },
  },
};
