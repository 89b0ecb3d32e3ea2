import {
  answerOf,
  LONG_ANSWERS,
  SECTIONS,
} from '../../../../rules/breachRecord.js';
import { fullAddress } from '../../../../rules/businesses.js';
import { tidyText } from '../../../../rules/fields.js';
import { translator } from '../../../../rules/messages/translator.js';
import { zoneOfCounty } from '../../../../rules/time.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { plainText } from './reportText.js';

const NOT_ASKED = ['legacyNumber', 'permitClass'];

/** Its writer reads one language, and the regulator English. */
const forBoth = (key) => [...new Set([t(key), translator()(key)])].join(' / ');

const premisesFacts = ({ business, permitNumber }) => ({
  address: fullAddress(business),
  county: business.county,
  ownerName: business.ownerName,
  permitNumber,
  timeZone: zoneOfCounty(business.county),
  tradeName: business.tradeName,
});

function blocksOf(report) {
  const fact = (name) => [
    forBoth(`breach.facts.${name}`),
    answerOf(report, name, translator()),
  ];
  return [
    ...['premises', 'filer', 'incident'].map((section) => ({
      facts: SECTIONS[section]
        .filter((name) => !NOT_ASKED.includes(name))
        .map(fact),
      title: forBoth(`breach.sections.${section}`),
    })),
    ...LONG_ANSWERS.map(fact).map(([title, quotation]) => ({
      quotation,
      title,
    })),
  ];
}

/**
 * A report by e-mail, with what is known filled in and a blank for the rest: its
 * `text`, a `link`, and a `shortLink` that leaves the text to be pasted. It has no
 * links if the regulator's `channel` names no address.
 */
export default function regulatorEmail(
  channel,
  { answers, appAddress, premises, ...filer },
) {
  const report = {
    ...filer,
    filerRole: premises?.state === 'linked' ? premises.role : undefined,
    ...answers,
    ...(premises && premisesFacts(premises)),
  };
  const text = plainText({
    blocks: blocksOf(report),
    heading: forBoth('breach.otherChannel.intro'),
    lines: [translator()('breach.otherChannel.writtenIn', { appAddress })],
  });
  const subject = joined(
    [translator()('breach.record.name'), report.tradeName],
    ': ',
  );
  const encoded = (part) =>
    encodeURIComponent(tidyText(part).replaceAll('\n', '\r\n'));
  const [address] = /[\w.+-]+@[\w-]+(\.[\w-]+)+/.exec(channel) ?? [];
  const linkWith = (body) =>
    address &&
    `mailto:${address}?subject=${encoded(subject)}&body=${encoded(body)}`;
  return {
    link: linkWith(text),
    shortLink: linkWith(t('breach.otherChannel.pasteHere')),
    text,
  };
}
