export default {
  aliases: 'Also known as',
  approximate: {
    city: 'Approximate: the map shows the center of the city.',
    zip: 'Approximate: the map shows the area, not the door.',
  },
  cases: {
    asOf: 'The regulator’s public cases, as of {{day}}.',
    formerHolder: 'From before the permit changed hands',
    needConnection: 'The list of public violations needs a connection.',
    neverReports: 'Reports from the public are never shown here.',
    none: 'No public violations on record.',
    notLoaded: 'Violation records are not loaded on this server.',
    title: 'Public violations',
  },
  county: '{{county}} County',
  directions: 'Directions',
  failed: 'Could not load this business',
  gone: {
    text: 'The link may be old or mistyped. Search for it by name or street.',
    title: 'This business is not on record',
  },
  noMapsApp: 'No maps app opened. Copy this address:',
  noneOnFile: 'None on file',
  owner: 'Owner',
  partlySaved:
    'Only part of this page is on this device. You can still report.',
  permits: {
    expiry: 'Expiry date {{day}}',
    formerly: 'formerly {{number}}',
    notInFile: 'This permit is no longer in the state’s license file.',
    pastExpiry:
      'That date has passed, but the state still lists this permit as active, as it does during a renewal.',
    regulatorSays: 'In the regulator’s words: {{words}}',
    showAll: 'Show all {{count, number}} permits',
    showFewer: 'Show fewer',
    title: 'Permits',
  },
  report: 'Report',
  saved: 'These details were saved {{when}}.',
  statusWords: {
    active_renewal_pending: 'Active - Renewal Pending',
    expired_original_required: 'Expired - Original Required',
    surrendered: 'Surrendered',
    temporarily_surrendered: 'Temporarily Surrendered',
  },
  title: 'Business',
  unlisted: 'This business is no longer in the state’s license file.',
};
