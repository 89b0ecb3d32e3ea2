export default {
  mail: {
    enter: 'Enter this code in the app',
    heading: 'Your sign-in code',
    ignore: 'If you did not ask to sign in, you can ignore this e-mail.',
    longCode:
      'If the app says that there were too many wrong tries, enter this long code instead: {{code}}',
    once: 'It works once, for {{minutes}} minutes. Give it to nobody: whoever has it can file reports in your name.',
    subject: '{{code}} is your sign-in code',
  },
  noCode: 'Enter the 6-digit code from the e-mail.',
  reviewingEnded:
    'A reviewer’s sign-in lasts {{hours}} hours. Sign in again to continue.',
  useLongCode:
    'Too many wrong codes were tried. Enter the long code from the same e-mail.',
  useNewestCode:
    'Several codes were just sent to this address. Enter the newest one.',
};
