export const WHAT_HAPPENED =
  'Two guests fought on the patio and were asked to leave.';

export const answer = (app, question, isYes) =>
  app.press(
    `${app.t(`breach.form.${question}`)} ${app.t(isYes ? 'common.yes' : 'common.no')}`,
  );

export async function writeBreachReport(app) {
  await answer(app, 'serious', false);
  await app.type(app.t('breach.form.location'), 'Back patio');
  await app.type(app.t('common.description'), WHAT_HAPPENED);
  await app.type(app.t('breach.form.persons'), '2');
  await answer(app, 'injuries', false);
  await answer(app, 'policeCalled', false);
}
