export default {
  badAddress: 'The address is not valid.',
  badJson: 'The body is not valid JSON.',
  city: 'Enter a city.',
  emptyAddition: 'Write something or add a photo.',
  emptyJson: 'The JSON body is empty.',
  followUpKey: 'Enter the 16 letters and numbers of the follow-up key.',
  longAddress: 'The address or the headers are too long.',
  refCode: 'Enter the 8 letters and numbers of the reference code.',
  shortQuery: 'Type at least {{min}} characters.',
  tooLarge: 'The request is too large.',
  unreadable: 'The request could not be read.',
  wrongType: 'This request does not take that content type.',
};
