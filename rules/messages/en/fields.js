export default {
  characters: '{{length, number}} of {{max, number}} characters',
  charactersShort:
    '{{length, number}} of {{max, number}} characters ({{min}} or more)',
  clockWrong:
    'This device’s clock is wrong. Correct it, then enter the date and time of the incident again.',
  datePart: '{{label}}: date',
  email: 'Enter an e-mail address, like name@example.com.',
  emailAccents: 'Before the @, use plain letters, without accents or ñ.',
  halfPosition: 'Give both lat and lon, or neither.',
  id: 'Give an id.',
  invalid: 'This is missing or not valid.',
  name: 'Enter your name.',
  numberBetween: 'Enter a number from {{min}} to {{max}}.',
  oneOf: 'Use one of: {{values}}.',
  permitNumber: 'Enter the permit number.',
  phone: 'Enter a phone number with its area code.',
  shortDescription: 'Describe what happened in at least {{min}} characters.',
  time: 'Enter the date and time.',
  timeInFuture: 'The date and time cannot be in the future.',
  timeOffset:
    'Give the date and time with a UTC offset, like 2027-01-05T21:30:00-06:00.',
  timePart: '{{label}}: time',
  timeThere: '{{here}}, which is {{there}} at the business',
  timeTooOld: 'The date cannot be over {{days}} days ago.',
  tooLong: 'Use at most {{max, number}} characters.',
  trueOrFalse: 'Use true or false.',
  uuid: 'The id must be a UUID.',
  wholeNumberBetween:
    'Enter a whole number from {{min, number}} to {{max, number}}.',
};
