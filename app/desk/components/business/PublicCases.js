import { observer } from 'mobx-react';
import { formatDay, joined, useStores } from '../../../src/shared.js';
import { FormButton } from '../../common/FormDialog.js';
import Section from '../../common/Section.js';

export default observer(function PublicCases({ business }) {
  const { api, isSupervisor, refresher, toast } = useStores();
  const { violations, violationsAsOf } = business;

  async function withdraw(id) {
    await refresher.act(api.withdrawCase(id));
    toast.show('The case is withdrawn.');
  }

  return (
    <Section title="Public cases">
      {violations.length === 0 && (
        <p className="muted">
          {violationsAsOf ? 'None on record.' : 'No records are loaded.'}
        </p>
      )}
      {violations.map(({ category, date, formerHolder, id, outcome }) => (
        <div className="line" key={id}>
          <div className="event grows">
            <strong>{category}</strong>
            <small>
              {joined(
                [formatDay(date), outcome, formerHolder && 'Former holder'],
                ' · ',
              )}
            </small>
          </div>
          {isSupervisor && (
            <FormButton
              form={{
                look: 'danger',
                send: () => withdraw(id),
                submitTitle: 'Withdraw case',
                text: `“${category}” of ${formatDay(date)} leaves the public page of ${business.tradeName}, and no later import brings it back. This cannot be undone.`,
                title: 'Withdraw this public case?',
              }}
              label={`Withdraw ${category}, ${formatDay(date)}`}
            >
              Withdraw
            </FormButton>
          )}
        </div>
      ))}
    </Section>
  );
});
