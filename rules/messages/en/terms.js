export default {
  breachDeadline:
    'Report as soon as possible: within 5 calendar days, or within 24 hours of a shooting, stabbing, murder or serious bodily injury (16 TAC §35.1).',
  businessTypes: {
    bar: 'Bar',
    brewery: 'Brewery',
    convenience_store: 'Convenience store',
    distillery: 'Distillery',
    distributor: 'Distributor',
    grocery: 'Grocery',
    liquor_store: 'Liquor store',
    other: 'Other',
    restaurant: 'Restaurant',
    sports_venue: 'Sports venue',
    winery: 'Winery',
  },
  categories: {
    drugs: 'Illegal drugs',
    fight: 'Fight or violence',
    gambling: 'Gambling',
    human_trafficking: 'Human trafficking',
    minor_served: 'Alcohol served to a minor',
    other: 'Something else',
    over_service: 'Serving someone who is drunk',
    prostitution: 'Prostitution',
  },
  permitStatuses: {
    active: 'Active',
    cancelled: 'Cancelled',
    expired: 'Expired',
    suspended: 'Suspended',
  },
  reportStatuses: {
    closed: 'Closed',
    failed: 'Not sent',
    queued: 'Queued',
    received: 'Received',
    submitted: 'Submitted',
    under_review: 'Under review',
  },
  trialNotice:
    'This is a trial: reports made here reach no regulator. To report for real, call the Texas Alcoholic Beverage Commission at {{phone}}.',
  trialSubject: '[Trial] {{subject}}',
};
