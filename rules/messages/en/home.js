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
  trial:
    'This is a trial: reports made here reach no regulator. To report for real, call the Texas Alcoholic Beverage Commission.',
  unconfirmed:
    'The app has not reached its server yet, so it cannot confirm that reports reach a regulator. You can also call the Texas Alcoholic Beverage Commission.',
  unreadable:
    'The app could not read its storage on this device. Nothing was deleted.',
};
