export default {
  account: 'Account',
  approved: {
    heading: 'Your request was approved',
    text: 'You are now linked as a permit holder. You can file breach of peace reports in the app, and find the code for your employees under My permits.',
  },
  codeReplaced: {
    heading: 'The code for employees has changed',
    text: 'The old code no longer works: someone who knew it was unlinked, or another holder replaced it. The new one is under My permits in the app.',
  },
  employeeLinked: {
    heading: 'An employee has joined',
    text: 'The account below entered your code, and can now file breach of peace reports. If they do not work for you, remove them under My permits in the app.',
  },
  guessing: {
    heading: 'Someone is guessing your employee code',
    keep: 'It works until the 6-character code is replaced, so keep this e-mail.',
    longCode: 'A new employee can enter this long code instead',
    text: 'So many wrong codes were tried for this permit that its 6-character code is paused for up to a day. Employees who are linked stay linked.',
  },
  holderAsked: {
    heading: 'Someone asks to be a permit holder',
    text: 'The account below has no access as a holder yet. Approve or refuse it under My permits in the app. A holder can read every breach of peace report, let employees in, and link your other permits.',
  },
  holderLinked: {
    heading: 'Another permit holder has linked',
    ifNot:
      'If they do not act for you, remove them under My permits in the app, or write to {{breachChannel}} at once.',
    text: 'The account below can now file breach of peace reports, read them, and let employees in.',
  },
  letter: {
    appAddress: 'The app also opens in a browser, at {{appAddress}}',
    asked:
      'Someone has asked to act as the holder of permit {{number}} ({{business}}). They would be able to file and read its breach of peace reports, to let employees file them, and to do the same for your other permits.',
    ifNot:
      'If you do not know the address, give this code to nobody and tell {{breachChannel}}. Without the code they get no access.',
    ifYours:
      'If that e-mail address is yours, enter this code in the Liquor Search app, under Settings, “My permits”. If it belongs to someone who acts for you, give them the code:',
    until: 'It works only for that account, until {{time}}.',
  },
  more_one: 'And one more. See My permits in the app.',
  more_other: 'And {{count, number}} more. See My permits in the app.',
  noName: 'None given',
  otherChannel:
    'If this is a mistake, or you must report a breach of peace in the meantime, write to {{breachChannel}}.',
  permits_one: 'Permit',
  permits_other: 'Permits',
  refused: 'Your request was refused',
  suspended: {
    heading: 'Permit suspended',
    text: 'The state’s license file now shows each permit below as suspended. Until a permit is active again, you cannot file its breach of peace reports in the app.',
  },
  typedName: 'Name, as they typed it',
  unlinked: 'You are no longer linked',
};
