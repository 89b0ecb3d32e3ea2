export default {
  errors: {
    emptyAddendum: 'Write what you want to add, or enter a police case number.',
    injuries: 'Say whether anyone was injured.',
    locationOnPremises: 'Say where on the premises it happened.',
    policeCalled: 'Say whether the police were called.',
    policeCaseNo: 'Enter the police case number, or “not issued yet”.',
    serious: 'Choose Yes or No. The deadline depends on it.',
  },
};
