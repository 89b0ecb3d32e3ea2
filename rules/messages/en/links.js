export default {
  all: {
    button_one: 'Link it too',
    button_other: 'Link all {{count, number}}',
    done_one: 'Linked 1 more permit.',
    done_other: 'Linked {{count, number}} more permits.',
    text_one: '{{owner}} has 1 more permit.',
    text_other: '{{owner}} has {{count, number}} more permits.',
  },
  askForLongCode:
    'Too many wrong codes were tried for this permit. Ask the permit holder for the long code that we e-mailed to them.',
  changedMeanwhile:
    'Nothing was done: this list was out of date. Check it, and try again if you still need to.',
  claims: {
    approve: 'Approve',
    approveWhom: 'Approve {{email}}',
    approved: '{{email}} is now a holder.',
    asks: '“{{name}}” asks to be a holder for {{owner}}, permit {{permitNumber}}.',
    powers:
      '{{email}} could then read every breach of peace report, let employees in, and link your other permits. To let someone only file reports, give them the employees’ code instead.',
    question: 'Make this account a holder?',
    refuse: 'Refuse',
    refuseWhom: 'Refuse {{email}}',
    refused: 'The request from {{email}} was refused.',
    revokedBefore: 'Removed or refused before',
    title: 'Waiting for your answer',
    yes: 'Make holder',
  },
  code: {
    export: 'Export codes (CSV)',
    invitation:
      'To file breach of peace reports for {{name}}, open Liquor Search and link permit {{permitNumber}} as an employee, with code {{authCode}}.',
    label: 'Authorization code for employees',
    share: 'Share code',
    unknown: 'Showing the code needs a connection.',
  },
  employees: 'Employees',
  empty: {
    text: 'Link a permit to file breach of peace reports for it.',
    title: 'No permits linked',
  },
  expires: 'Expires {{date}}',
  expiring: {
    show: 'Show which',
    showAll: 'Show all permits',
    text_one: '1 permit expires within {{days}} days.',
    text_other: '{{count, number}} permits expire within {{days}} days.',
  },
  expiry: 'Expiry {{date}}',
  find: {
    button: 'Find permit',
    byName: 'Or find it by name',
    name: 'Business name',
    narrow: 'There are more. Add the city or the street to find yours.',
    number: 'Permit number',
    numberHint:
      'As printed on the permit. The older kind, such as MB 123456, works too.',
    pickOne: 'Enter the number, or tap your permit in the list below.',
    text: 'Link {{email}} to a permit to file breach of peace reports for it.',
    title: 'Which permit is yours?',
  },
  leave: {
    button: {
      linked: 'Unlink this permit',
      pending: 'Withdraw request',
      revoked: 'Dismiss',
    },
    text: {
      employee:
        'You can no longer file reports for it. The reports that you filed stay in My Reports. The employees’ code will change, and the holders will be told.',
      holder:
        'You will no longer file reports for it, and will see only those that you filed. The employees’ code will change, and any other holders will be told. Everyone else stays linked.',
      pending: 'The code in any letter that was sent will stop working.',
    },
    title: {
      linked: 'Unlink this permit?',
      pending: 'Withdraw your request?',
    },
    yes: {
      linked: 'Unlink',
      pending: 'Withdraw',
    },
  },
  letter: {
    ask: 'Ask for a new letter',
    asked:
      'You asked for a new letter. Once a reviewer sends it, only the new code will work.',
    code: 'Code from the letter',
    confirm: 'Confirm code',
    due: 'To confirm that you are the holder, a reviewer will send a letter to the permit’s mailing address in the state’s records. Its code works for {{days}} days.',
    expired:
      'The letter’s code has expired or had too many wrong tries. Ask for a new letter.',
    issued:
      'A letter was issued on {{date}} to the permit’s mailing address in the state’s records. Its code works for {{days}} days.',
    no_address:
      'The state’s records have no mailing address for this permit, so no letter can be sent. A reviewer will decide on your request, and we will e-mail you the answer.',
    orHolder:
      'If another holder of this business is already linked, they can approve you at once, under My permits.',
  },
  linkedBeforeYou: 'You can remove only a holder who linked after you.',
  linkedEarlier: 'Linked before you',
  linkedTo: 'Linked to {{name}}.',
  noAuthCode: 'Enter the 6-character code from the permit holder.',
  noEmployees: 'None yet. Share the code with those who may file reports.',
  noLetterCode: 'Enter the code from the letter.',
  noLetterYet:
    'No letter has been sent for this request yet, so there is no code to enter.',
  noRole: 'Choose permit holder or employee.',
  notUpdated: 'Could not update your permits',
  oneByOne:
    'You cannot link the other permits all at once. Ask for each one under “Link a permit”.',
  otherHolders: 'Other holders',
  people: {
    count_one: '1 person',
    count_other: '{{count, number}} people',
    empty: 'Nobody else is linked',
    emptyText:
      'Give a permit’s code to those who may file its reports. They appear here once they link.',
    morePlaces_one: 'And 1 more permit',
    morePlaces_other: 'And {{count, number}} more permits',
    none: 'Nobody matches. Try fewer words.',
    placeholder: 'Name, e-mail or premises',
    remove: 'Remove everywhere',
    removeWhom: 'Remove everywhere: {{name}}',
    search: 'Search people',
    title: 'People',
  },
  permit: 'Permit {{number}}',
  permitIs: {
    active: 'Permit active',
    cancelled: 'Permit cancelled',
    expired: 'Permit expired',
    suspended: 'Permit suspended',
  },
  permitTitle: 'Permit',
  regenerate: {
    button: 'Regenerate',
    done: 'The code is new, and all employees are unlinked.',
    text: 'All employees will be unlinked from this permit. Each must link again with the new code before filing a report.',
    title: 'Regenerate the code?',
    yes: 'Unlink all',
  },
  remove: {
    done: '{{name}} was removed, and the code they knew no longer works.',
    label: 'Remove {{name}}',
    text: {
      employee:
        'They lose access to all of this holder’s permits. The codes that they knew are replaced, so that they cannot rejoin; other employees stay linked.',
      everywhere:
        'They lose access to all of your permits. The codes that they knew are replaced, so that they cannot rejoin; everyone else stays linked.',
      holder:
        'They lose access to all of this business’s permits, and the codes that they knew are replaced. Employees stay linked.',
    },
    title: 'Remove {{name}}?',
    yes: {
      employee: 'Remove employee',
      everywhere: 'Remove from all permits',
      holder: 'Remove holder',
    },
  },
  revoked: 'This link was revoked. You can ask to link the permit again.',
  revokedFor: {
    changed_hands:
      'The state’s license file shows that the permit has a new owner. If it is still yours, link it again.',
    code_known:
      'The code that you joined with was known to a former holder. Ask the permit holder for the new code, and link again.',
    new_code:
      'The permit holder replaced the code, which unlinks all employees. Ask for the new code, and link again.',
    proof_revoked:
      'A reviewer revoked one of this business’s holders. Everyone who joined after that person must link again.',
    refused:
      'Your request to be linked as a permit holder was refused. If you work there, ask the holder for the employees’ code.',
    removed: 'A permit holder removed you.',
    reviewer: 'A reviewer revoked this link.',
  },
  role: {
    code: 'Authorization code',
    codeHint: 'The holder finds it in Settings, under My permits.',
    is: {
      employee: '$t(links.roles.employee)',
      holder: 'Permit holder',
    },
    label: 'Your role',
    nameHint: 'It goes on the reports that you file.',
    needs: {
      employee: 'You need the holder’s 6-character code',
      holder:
        'Confirmed by your e-mail’s domain, by another holder or by a letter',
    },
    notMine: 'This is not my permit',
    owner: 'Owner',
    submit: 'Link this permit',
  },
  roles: {
    employee: 'Employee',
    holder: 'Holder',
  },
  rows: {
    count_one: '1 permit',
    count_other: '{{count, number}} permits',
    more: 'Show more',
    none: 'No permit matches. Try fewer words.',
    placeholder: 'Name, street, city or number',
    search: 'Search your permits',
  },
  states: {
    linked: 'Linked',
    pending: 'Pending',
    revoked: 'Revoked',
  },
  title: 'Link a permit',
};
