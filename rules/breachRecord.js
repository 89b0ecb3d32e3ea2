import { permitClassName } from './permitClasses.js';
import { formatMoment } from './time.js';

// One layout of a breach report for its e-mail, its screen, its printed page and
// its shared text. A block is `{ title, facts: [[label, value]] }` or
// `{ title, quotation }`.

export const SECTIONS = {
  premises: [
    'tradeName',
    'ownerName',
    'permitNumber',
    'legacyNumber',
    'permitClass',
    'address',
    'county',
  ],
  filer: ['filerName', 'filerRole', 'filerEmail', 'contact'],
  receipt: ['submittedAt', 'dueAt', 'late'],
  incident: [
    'occurredAt',
    'serious',
    'locationOnPremises',
    'personsInvolved',
    'injuries',
    'policeCalled',
    'policeCaseNo',
    'policeAgency',
  ],
};
export const LONG_ANSWERS = ['description', 'witnesses'];
const ADDENDUM = ['at', 'filerName', 'filerRole', 'filerEmail', 'policeCaseNo'];
const MOMENTS = ['at', 'dueAt', 'occurredAt', 'submittedAt'];

/** One answer in words, or "" if there is none. */
export function answerOf(record, name, t) {
  const value = record[name] ?? '';
  if (value === '') return '';
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (MOMENTS.includes(name)) {
    return formatMoment(value, record.timeZone, t.language);
  }
  if (name === 'filerRole') return t(`breach.roles.${value}`);
  if (name === 'permitClass') return t(permitClassName(value));
  return String(value);
}

const factsOf = (record, names, t) =>
  names
    .map((name) => [t(`breach.facts.${name}`), answerOf(record, name, t)])
    .filter(([, answer]) => answer);

const sectionBlock = (report, section, t) => ({
  facts: factsOf(report, SECTIONS[section], t),
  title: t(`breach.sections.${section}`),
});

export const premisesBlock = (report, t) => sectionBlock(report, 'premises', t);

export const reportBlocks = (report, t) => [
  ...Object.keys(SECTIONS).map((section) => sectionBlock(report, section, t)),
  ...factsOf(report, LONG_ANSWERS, t).map(([title, quotation]) => ({
    quotation,
    title,
  })),
];

export function addendumBlocks({ timeZone }, addendum, t) {
  const { number } = addendum;
  return [
    {
      facts: factsOf({ ...addendum, timeZone }, ADDENDUM, t),
      title: t('breach.addendum.heading', { number }),
    },
    addendum.text && {
      quotation: addendum.text,
      title: t('breach.addendum.textOf', { number }),
    },
  ].filter(Boolean);
}

/** The report and all that has been added to it. */
export const recordBlocks = (report, t) => [
  ...reportBlocks(report, t),
  ...report.addenda.flatMap((addendum) => addendumBlocks(report, addendum, t)),
];

/** The police case number as the newest addendum that has one gives it. */
export const latestCaseNumber = ({ addenda, policeCaseNo }) =>
  addenda.findLast((addendum) => addendum.policeCaseNo)?.policeCaseNo ??
  policeCaseNo;
