export default {
  breach: 'For permit holders and their employees',
  complaint: 'Tell what you saw, anonymously if you wish',
  drinking: {
    text: 'Know your limit, plan a sober ride home, and never buy for anyone under 21.',
    title: 'Please drink responsibly',
  },
  myReports: 'My reports',
  name: 'Liquor Search',
  notStarted: 'Could not start',
  promise: 'Look up who holds the license, and report what you see.',
  search: 'Any business licensed to sell, serve or make alcohol',
  title: 'Alcohol businesses in Texas',
  unconfirmed:
    'The app has not reached its server yet, so it cannot confirm that reports reach a regulator. The Texas Alcoholic Beverage Commission is at {{phone}}.',
  unreadable:
    'The app could not read its storage on this device. Nothing was deleted.',
};
