export default {
  badAddress: 'The address is not valid.',
  badJson: 'The body is not valid JSON.',
  badMultipart: 'The multipart body is malformed or cut short.',
  cancelled: 'This report was cancelled, and was not filed.',
  city: 'Enter a city.',
  deviceLimit: 'A device can send {{max}} reports a day.',
  emptyAddition: 'Write something or add a photo.',
  emptyJson: 'The JSON body is empty.',
  followUpKey: 'Enter the 16 letters and numbers of the follow-up key.',
  longAddress: 'The address or the headers are too long.',
  longField: 'This is too long.',
<<<<<<< Updated upstream
  noDeviceLimit:
    'No more reports without an X-Device-Token header are taken today.',
  noMoreAdditions:
    'You have added to this report {{max}} times. File a new report for anything more.',
=======
  noDeviceLimit: 'No more reports without an X-Device-Token header are taken today.',
  noMoreAdditions: 'You have added to this report {{max}} times. File a new report for anything more.',
>>>>>>> Stashed changes
  notMultipart: 'Send this as multipart/form-data.',
  photoLimits: 'Attach at most {{max}} photos, each at most {{megabytes}} MB.',
  photoNotAFile: 'Send each photo as a file under "photos".',
  refCode: 'Enter the 8 letters and numbers of the reference code.',
  refCodes: 'Give the reference codes once, with commas between them.',
  repeatedField: 'Send this field only once.',
  shortQuery: 'Type at least {{min}} characters.',
  tooLarge: 'The request is too large.',
  tooManyFields: 'Send at most {{max}} fields.',
  tooManyRefCodes: 'Ask for at most {{max}} reference codes at a time.',
<<<<<<< Updated upstream
  unknownBusiness:
    'That business is not on record. Choose it again, or type its name and address.',
=======
  unknownBusiness: 'That business is not on record. Choose it again, or type its name and address.',
>>>>>>> Stashed changes
  unreadable: 'The request could not be read.',
  wrongPair: 'No report has that code and key. Check both.',
  wrongType: 'This request does not take that content type.',
};
