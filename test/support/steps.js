export const REF_CODE = /^[0-9A-HJKMNP-TV-Z]{8}$/;
export const SEARCH_BOX = 'Search by name, owner, city or permit number';
export const ARMADILLO = /^The Copper Armadillo, 412 Jackalope St/;

export async function searchFor(app, text) {
  await app.press('Search');
  await app.type(SEARCH_BOX, text);
}

export async function openArmadillo(app) {
  await searchFor(app, 'copper armadillo');
  await app.press(ARMADILLO);
  await app.see('Public violations');
}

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

async function mailedCode({ mail }, email, since) {
  const { subject } = await mail.waitFor(
    email,
    (message) =>
      mail.messages.indexOf(message) >= since &&
      message.subject.includes('sign-in code'),
  );
  return /\d{6}/.exec(subject)[0];
}

/** On the sign-in page, asks for a code and gives it. */
export async function askForCode({ app, world }, email) {
  const since = world.mail.messages.length;
  await app.type('E-mail', email);
  await app.press('Send me a code');
  await app.see('Check your e-mail');
  return mailedCode(world, email, since);
}

export async function signIn(it, email) {
  await it.app.type('Code', await askForCode(it, email));
  await it.app.press('Sign in');
  await it.app.gone('Check your e-mail');
}

/** On the link page, links a permit as its holder or, given a code, as an employee. */
export async function linkPermit(app, permitNumber, authCode) {
  await app.type('Permit number', permitNumber);
  await app.press('Find permit');
  await app.type('Your name', 'Dana Reyes');
  await app.press(authCode ? /^Employee/ : /^Permit holder/);
  if (authCode) await app.type('Authorization code', authCode);
  await app.press('Link this permit');
}

export const WHAT_HAPPENED =
  'Two guests fought on the patio and were asked to leave.';

export async function writeBreachReport(app) {
  await app.type('Location on the premises', 'Back patio');
  await app.type('Description', WHAT_HAPPENED);
  await app.type('Number of persons involved', '2');
  await app.press('Was anyone injured? No');
  await app.press('Were the police called? No');
}
