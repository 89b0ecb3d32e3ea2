/** What a list shows of a report, and a device keeps. Its text stays on the server. */
export default function summaryOf(report) {
  return {
    address: report.address,
    confirmationEmailState: report.confirmationEmailState,
    createdAt: report.submittedAt,
    filerName: report.filerName,
    id: report.id,
    kind: 'breach',
    occurredAt: report.occurredAt,
    place: report.tradeName,
    refCode: report.refCode,
    status: report.status,
    timeZone: report.timeZone,
    trial: report.trial,
  };
}
