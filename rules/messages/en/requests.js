export default {
  badAddress: 'The address is not valid.',
  badJson: 'The body is not valid JSON.',
  city: 'Enter a city.',
  emptyJson: 'The JSON body is empty.',
  longAddress: 'The address or the headers are too long.',
  shortQuery: 'Type at least {{min}} characters.',
  tooLarge: 'The request is too large.',
  unreadable: 'The request could not be read.',
  wrongType: 'This request does not take that content type.',
};
