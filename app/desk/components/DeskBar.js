import { observer } from 'mobx-react';
import { formatNumber, useStores } from '../../src/shared.js';
import Button from '../common/Button.js';
import Dialog, { DialogButton, useOpenDialog } from '../common/Dialog.js';
import { Checkbox } from '../common/fields.js';
import FormDialog from '../common/FormDialog.js';
import Table from '../common/Table.js';
import { roleOf } from '../labels.js';
import { hrefOf } from '../stores/RouteStore.js';
import Brand from './Brand.js';

const KEYS = [
  ['j', 'Open the next report'],
  ['k', 'Open the report before'],
  ['c', 'Close it: then a number and Enter pick the outcome'],
  ['s', 'Set its status'],
  ['p', 'Set its priority'],
  ['a', 'Assign it'],
  ['n', 'Write a private note'],
  ['m', 'Write to the reporter'],
  ['x', 'Tick it, to change many at once'],
  ['z', 'Undo the last change'],
  ['/', 'Search'],
  ['Esc', 'Leave a dialog or a field'],
];

const KeysDialog = observer(function KeysDialog({ onClose }) {
  const { session } = useStores();
  return (
    <Dialog onClose={onClose} title="Keyboard shortcuts">
      <p>Press one key at a time. A run of typing does nothing.</p>
      <Table columns={['Key', 'What it does']} label="Shortcuts">
        {KEYS.map(([key, meaning]) => (
          <tr key={key}>
            <td>
              <kbd>{key}</kbd>
            </td>
            <td>{meaning}</td>
          </tr>
        ))}
      </Table>
      <Checkbox
        checked={session.hasShortcuts}
        label="Use these shortcuts"
        onChange={session.allowShortcuts}
      />
    </Dialog>
  );
});

function SignOutButton() {
  const desk = useStores();
  const openDialog = useOpenDialog();
  const { signOut } = desk.session;
  const askFirst = (onClose) => (
    <FormDialog
      look="danger"
      onClose={onClose}
      send={signOut}
      submitTitle="Sign out"
      text="An unsent note, message or report, or the blackouts of a release copy, will be lost."
      title="Sign out with unfinished work?"
    />
  );
  return (
    <Button
      icon="logout"
      look="quiet"
      onClick={() => (desk.hasUnsaved ? openDialog(askFirst) : signOut())}
    >
      Sign out
    </Button>
  );
}

export default observer(function DeskBar({ pages }) {
  const desk = useStores();
  const { route, session } = desk;
  const summary = desk.summary.value;
  return (
    <header className="bar">
      <Brand />
      <nav aria-label="Pages">
        {Object.entries(pages)
          .filter(([, { isOffered }]) => !isOffered || isOffered(desk))
          .map(([page, { count, title }]) => (
            <a
              aria-current={page === route.page ? 'page' : undefined}
              href={hrefOf(page)}
              key={page}
            >
              <span>{title}</span>
              {summary?.[count] > 0 && (
                <span className="count">{formatNumber(summary[count])}</span>
              )}
            </a>
          ))}
      </nav>
      <span className="who">
        <span>{session.email}</span>
        {summary && <small title={roleOf(summary)}>{roleOf(summary)}</small>}
      </span>
      <DialogButton
        dialog={(onClose) => <KeysDialog onClose={onClose} />}
        icon="keyboard"
        label="Keyboard shortcuts"
        look="quiet keys"
        shortcut="?"
      />
      <SignOutButton />
    </header>
  );
});
