/** On the sign-in page, asks for a code and gives it. */
export async function askForCode({ app, world: { mail } }, email) {
  const since = mail.messages.length;
  await app.type(app.t('common.email'), email);
  await app.press(app.t('account.sendCode'));
  await app.see(app.t('account.checkEmail'));
  const { subject } = await mail.waitFor(
    email,
    (message) =>
      mail.messages.indexOf(message) >= since &&
      /\b\d{6} /.test(message.subject),
  );
  return /\d{6}/.exec(subject)[0];
}

export async function signIn(scene, email) {
  const { app } = scene;
  await app.type(app.t('account.code'), await askForCode(scene, email));
  await app.press(app.t('account.signIn'));
  await app.gone(app.t('account.checkEmail'));
}

/** From Home, signs in and leaves Settings open. */
export async function signInFromSettings(scene, email) {
  const { app } = scene;
  await app.press(app.t('common.titles.settings'));
  await app.press(new RegExp(`^${app.t('settings.signIn')}`));
  await signIn(scene, email);
}

/** Once the permit is found, links it as its holder or, given a code, as an employee. */
export async function chooseRole(app, authCode) {
  const role = app.t(`links.role.is.${authCode ? 'employee' : 'holder'}`);
  await app.type(app.t('common.yourName'), 'Dana Reyes');
  await app.press(new RegExp(`^${role}`));
  if (authCode) await app.type(app.t('links.role.code'), authCode);
  await app.press(app.t('links.role.submit'));
}

/** The same from the link page, by the permit's number. */
export async function linkPermit(app, permitNumber, authCode) {
  await app.type(app.t('links.find.number'), permitNumber);
  await app.press(app.t('links.find.button'));
  await chooseRole(app, authCode);
}
