import { observer } from 'mobx-react';
import { Outcome, useStores } from '../../src/shared.js';
import Button from '../common/Button.js';
import EntryForm from '../components/entry/EntryForm.js';
import { KINDS } from '../labels.js';
import { reportHref } from '../stores/RouteStore.js';

const Receipt = ({ onDone, receipt }) => (
  <Outcome
    icon="task-alt"
    text={
      receipt.lacksEdits
        ? 'Your first try was stored, and what you changed since was not. Add that as a note.'
        : 'Nobody was sent a confirmation. Give this code to whoever reported it.'
    }
    title={`Entered as ${receipt.refCode}`}
    tone="good"
  >
    <div className="line">
      <a href={reportHref(receipt)} onClick={onDone}>
        Open the report
      </a>
      <Button onClick={onDone}>Enter another</Button>
    </div>
  </Outcome>
);

export default observer(function EntryScreen() {
  const { chooseKind, kind, putReceiptAway, receipt } = useStores().entry;
  return (
    <div className="page narrow">
      {receipt ? (
        <div className="card">
          <Receipt onDone={putReceiptAway} receipt={receipt} />
        </div>
      ) : (
        <div className="card entry">
          <div className="section">
            <p>For a report that came by phone, mail, e-mail or in person.</p>
            <div aria-label="Kind of report" className="tabs" role="group">
              {Object.entries(KINDS).map(([value, title]) => (
                <Button
                  aria-pressed={value === kind}
                  key={value}
                  onClick={() => chooseKind(value)}
                >
                  {title}
                </Button>
              ))}
            </div>
          </div>
          <EntryForm key={kind} />
        </div>
      )}
    </div>
  );
});
