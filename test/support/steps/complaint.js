export const WHAT_I_SAW =
  'The bartender served two teenagers without asking for ID.';

/** From Home, fills the violation form for a typed place. */
export async function writeComplaint(app, description = WHAT_I_SAW) {
  await app.press('Report a Violation');
  await app.press('Type a place');
  await app.type('Name of the place', 'Corner Tap');
  await app.type('Address', '100 Congress Ave, Austin, TX 78701');
  await app.press('Alcohol served to a minor');
  await app.type('Description', description);
}
