import dayjs from 'dayjs';
import { checkBreachReport } from '../../../../rules/breachReports.js';
import { newId } from '../../device/ids.js';

export const emptyValues = () => ({
  contact: '',
  description: '',
  id: newId(),
  injuries: undefined,
  locationOnPremises: '',
  occurredAt: dayjs().format(),
  permitNumber: undefined,
  personsInvolved: '',
  policeAgency: '',
  policeCalled: undefined,
  policeCaseNo: '',
  serious: undefined,
  witnesses: '',
});

/** The values without those of questions that the form is not showing. */
export const answersOf = ({ policeAgency, policeCaseNo, ...values }) => ({
  ...values,
  ...(values.policeCalled && { policeAgency, policeCaseNo }),
});

/**
 * The server's rules, and the form's own. A report that may be filed already
 * must go again unchanged, so nothing new is asked of it.
 */
export function checkValues(values, { link, unconfirmed }) {
  const permitNumber = link?.permitNumber;
  const result = checkBreachReport(
    { ...answersOf(values), permitNumber },
    Date.now(),
  );
  const fields = { ...result.fields };
  if (!permitNumber) fields.permitNumber = 'breach.errors.premises';
  if (values.serious === undefined && !unconfirmed) {
    fields.serious = 'breach.errors.serious';
  }
  return Object.keys(fields).length > 0 ? { fields } : result;
}
