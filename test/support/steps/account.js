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

export async function signIn(scene, email) {
  await scene.app.type('Code', await askForCode(scene, email));
  await scene.app.press('Sign in');
  await scene.app.gone('Check your e-mail');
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
