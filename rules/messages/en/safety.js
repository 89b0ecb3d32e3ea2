export default { exit: 'Exit' };
