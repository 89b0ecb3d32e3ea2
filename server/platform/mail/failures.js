/** What is worth keeping of an error from the mail server. */
export const failureOf = ({ code, command, response, responseCode }) => ({
  // A refusal to relay is also given at this step, and is the operator's to mend.
  isBadAddress:
    command === 'RCPT TO' &&
    responseCode >= 500 &&
    /\b5\.[12]\.1\b|(unknown|no such) (user|mailbox)|user unknown/i.test(
      response,
    ),
  // The mail server's own words often repeat the recipient's address.
  reason: [code ?? 'error', command, responseCode].filter(Boolean).join(' '),
});
