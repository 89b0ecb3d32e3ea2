export default {
  myReports: 'My reports',
};
