export default {
  myReports: 'Mis reportes',
};
