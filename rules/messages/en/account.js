export default {
  changeEmail: 'Change e-mail',
  checkEmail: 'Check your e-mail',
  code: 'Code',
  codeMail: {
    failed: 'Any code sent to {{email}} in the last {{minutes}} minutes works.',
    resent: '$t(account.codeMail.sent)',
    sending:
      'We are still sending a 6-digit code to {{email}}. Enter it when it arrives.',
    sent: 'We sent a 6-digit code to {{email}}. It works for {{minutes}} minutes.',
  },
  deletion: {
    done: 'Your account is deleted',
    erased:
      'Your account with its name, your links to permits, and your sign-in on every device. Any employees’ code that you knew is replaced, and the permit’s holders are told.',
    erasedTitle: 'What deleting your account erases',
    failed: 'Could not check your permits',
    final: 'The account of {{email}} cannot be brought back.',
    keptComplaints:
      'Violation reports were never part of your account, so they do not change.',
    keptDrafts:
      'A draft on another device is saved only there, so discard it there first.',
    keptRecord:
      'If you were linked to a permit, or asked to be, the agency keeps your e-mail address on record. That way a new account cannot undo a removal.',
    keptReports:
      'Breach of peace reports that you filed stay, with your name and e-mail address. They are the agency’s records, and the permit holder’s proof. You will no longer be able to open them.',
    keptTitle: 'What stays, and why',
    lastHolder_one:
      'You are the only linked holder of {{name}}. Without you, nobody there can manage employees or read all of its reports. Have another holder link first.',
    lastHolder_other:
      'You are the only linked holder of {{count}} permits, {{name}} among them. Without you, nobody there can manage employees or read all of their reports. Have another holder link first.',
    question: 'Delete your account?',
    submit: 'Delete my account',
    title: 'Delete account',
    yes: 'Delete it',
  },
  emailHint:
    'Use your work address if you have one. A new address registers a new account.',
  expired: 'Your sign-in has expired. Sign in again to pick up where you were.',
  forWhom: 'For permit holders and employees',
  intro:
    'We e-mail you a code, so there is no password. Searching and reporting a violation need no account.',
  mail: {
    enter: 'Enter this code in the app',
    heading: 'Your sign-in code',
    ignore: 'If you did not ask to sign in, you can ignore this e-mail.',
    longCode:
      'If the app says that there were too many wrong tries, enter this long code instead: {{code}}',
    once: 'It works once, for {{minutes}} minutes. Give it to nobody: whoever has it can file reports in your name.',
    subject: '{{code}} is your sign-in code',
  },
  maybeSent:
    'We could not tell whether the code was sent. If none arrives, tap Resend code.',
  noCode: 'Enter the 6-digit code from the e-mail.',
  resend: 'Resend code',
  resent: 'A new code is on its way.',
  review: {
    complaints: 'Violation reports',
    empty: 'No such reports',
    emptyText: 'Reports are listed here, oldest first.',
    failed: 'Could not load the reports',
    happened: 'Happened {{time}}',
  },
  reviewingEnded:
    'A reviewer’s sign-in lasts {{hours}} hours. Sign in again to continue.',
  secondFactor: {
    code: 'Code from the authenticator app',
    codeText: 'Enter the 6-digit code that your authenticator app shows now.',
    codeTitle: 'Open your authenticator app',
    failed: 'Could not check your sign-in',
    key: 'Or type this key into the app',
    lost: 'Lost your phone? Ask the server’s operator to reset your second factor.',
    mail: {
      done: 'An authenticator app was set up for your reviewer’s account. You will be asked for its code at each sign-in.',
      heading: 'Your authenticator app is set up',
      notYou:
        'If this was not you, someone else can read your e-mail and the reports. Tell the server’s operator at once.',
    },
    noCode: 'Enter the 6-digit code from your authenticator app.',
    notSetUp: 'Set up an authenticator app first.',
    qrCode: 'QR code for an authenticator app',
    setupText:
      'Reviewers need one to open reports. Scan this QR code with it, then enter the code that it shows.',
    setupTitle: 'Set up an authenticator app',
    submit: 'Continue',
    tooMany:
      'Too many wrong codes were tried today. Try again after midnight, or ask the server’s operator to reset your second factor.',
  },
  sendCode: 'Send me a code',
  signIn: 'Sign in',
  trialHint:
    'A trial server with no mail server prints the e-mail on its console.',
  useLongCode:
    'Too many wrong codes were tried. Enter the long code from the same e-mail.',
  useNewestCode:
    'Several codes were just sent to this address. Enter the newest one.',
};
