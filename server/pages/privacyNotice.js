import escape from 'escape-html';
import { LANGUAGES } from '../../rules/messages/languages.js';
import { translator } from '../../rules/messages/translator.js';
import { COMMISSION_PHONE, TRIAL_NOTICE } from '../../rules/regulator.js';
import { SAFETY_SECTIONS } from '../../rules/safety.js';

const section = (name, points) => ({
  points: points.map((point) => `privacy.${name}.${point}`),
  title: `privacy.${name}.title`,
});

const SECTIONS = [
  section('kept', [
    'searches',
    'complaints',
    'accounts',
    'breachReports',
    'encrypted',
  ]),
  section('use', ['readers', 'nobodyElse', 'maps', 'erasing', 'deleting']),
  ...SAFETY_SECTIONS,
];

const STYLE =
  'body{max-width:42rem;margin:auto;padding:1rem;font:1rem/1.5 system-ui,sans-serif}li{margin:.5rem 0}';

/** The notice for the public and the app stores: a page with no script. */
export function privacyNotice({ agencyName, contact, language, trial }) {
  const t = translator(language);
  const say = (message, params) => escape(t(message, params));
  const fallback = trial ? t('privacy.trialContact') : COMMISSION_PHONE;
  const others = Object.entries(LANGUAGES)
    .filter(([other]) => other !== language)
    .map(
      ([other, { name }]) =>
        `<a href="?lang=${other}" lang="${other}">${name}</a>`,
    );
  const sections = SECTIONS.map(
    ({ points, title }) =>
      `<h2>${say(title)}</h2><ul>${points.map((point) => `<li>${say(point)}</li>`).join('')}</ul>`,
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${say('privacy.title')}</title>
<style>${STYLE}</style>
<main>
<p>${others.join(' ')}</p>
<h1>${say('privacy.title')}</h1>
<p>${trial ? say(TRIAL_NOTICE) : say('privacy.runBy', { agencyName })}</p>
<p>${say('privacy.contact', { contact: contact ?? fallback })}</p>
${sections.join('\n')}
</main>
</html>`;
}
