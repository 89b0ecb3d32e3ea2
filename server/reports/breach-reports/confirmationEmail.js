import { translator } from '../../../rules/messages/translator.js';
import { permitClassName } from '../../../rules/permitClasses.js';
import { formatMoment } from '../../../rules/time.js';

const ROLES = { employee: 'Authorized employee', holder: 'Permit holder' };

const yesOrNo = (isSo) => (isSo ? 'Yes' : 'No');

const section = (title, facts) => ({
  facts: facts.filter(([, value]) => value),
  title,
});

const statement = (sender, received) =>
  sender.trial
    ? `This trial server received the report below on ${received}. Outside a trial, this e-mail would be the authorized incident report. This one is not, and it meets no deadline: send a real breach of peace to ${sender.breachChannel}. ${translator()('terms.breachDeadline')}`
    : `Received by ${sender.name} on ${received}. This is the authorized incident report under the regulator’s administrative rules (16 TAC §35.1). Keep this e-mail as proof that you reported.`;

/** The filer's proof. Their own free text comes last, set off as a quotation. */
export function confirmationEmail(sender, report, permit) {
  const when = (moment) => formatMoment(moment, report.timeZone);
  return {
    subject: `Breach of peace report ${report.refCode} received: ${report.tradeName}`,
    heading: 'Breach of peace report',
    blocks: [
      { code: report.refCode, label: 'Reference code' },
      { paragraph: statement(sender, when(report.submittedAt)) },
      section('Premises', [
        ['Trade name', report.tradeName],
        ['Owner', report.ownerName],
        ['Permit number', report.permitNumber],
        ['Legacy number', permit.legacyNumber],
        ['Permit class', permitClassName(permit.class)],
        ['Address', report.address],
        ['County', report.county],
      ]),
      section('Reported by', [
        ['Name', report.filerName],
        ['Role', ROLES[report.filerRole]],
        ['E-mail', report.filerEmail],
        ['Contact person', report.contact],
        ['Received', when(report.submittedAt)],
      ]),
      section('Incident', [
        ['Date and time', when(report.occurredAt)],
        ['Where on the premises', report.locationOnPremises],
        ['Persons involved', String(report.personsInvolved)],
        ['Anyone injured', yesOrNo(report.injuries)],
        ['Police called', yesOrNo(report.policeCalled)],
        ['Police case number', report.policeCaseNo],
      ]),
      { quotation: report.description, title: 'What happened, as reported' },
    ],
  };
}
