export default {
  bodies: {
    closed:
      'To see how it ended, open My Reports in the app. If you know more, you can still add to it there.',
    message:
      'To read it and answer, open My Reports in the app. On another device, add the report with this code and your follow-up key.',
    receipt:
      'Keep this code. With it you can follow your report under My Reports in the app.',
  },
  subjects: {
    closed: 'Report {{refCode}} was closed',
    message: 'There is a message about report {{refCode}}',
    receipt: 'Report {{refCode}} was submitted',
  },
  why: 'This address was given with the report. If that was not you, you can ignore this e-mail. Nobody reads replies to it.',
};
