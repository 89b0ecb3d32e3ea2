export default {
  askForLongCode:
    'Too many wrong codes were tried for this permit. Ask the permit holder for the long code that we e-mailed to them.',
  letter: {
    expired:
      'The letter’s code has expired or had too many wrong tries. Ask for a new letter.',
  },
  linkedBeforeYou: 'You can remove only a holder who linked after you.',
  noAuthCode: 'Enter the 6-character code from the permit holder.',
  noLetterCode: 'Enter the code from the letter.',
  noLetterYet:
    'That code is wrong: no letter has been issued for this request yet.',
  noRole: 'Choose permit holder or employee.',
  notPending: 'This request has already been decided.',
  oneByOne:
    'This link holds for its own permit only. Ask for each of the others by itself.',
  revokedFor: {
    changed_hands:
      'The state’s license file shows that the permit has a new owner. If it is still yours, link it again.',
    code_known:
      'You joined with a code that was known to someone who is no longer linked as a holder. Ask the permit holder for the new code, and link again.',
    new_code:
      'The permit holder replaced the code, which unlinks all employees. Ask for the new code, and link again.',
    proof_revoked:
      'This link rested on another one, which a reviewer has revoked.',
    refused:
      'Your request to be linked as a permit holder was refused. If you work there, ask the holder for the employees’ code.',
    removed: 'A permit holder removed you.',
    reviewer: 'A reviewer revoked this link.',
  },
};
