export const WHAT_HAPPENED =
  'Two guests fought on the patio and were asked to leave.';

export async function writeBreachReport(app) {
  await app.type('Location on the premises', 'Back patio');
  await app.type('Description', WHAT_HAPPENED);
  await app.type('Number of persons involved', '2');
  await app.press('Was anyone injured? No');
  await app.press('Were the police called? No');
}
