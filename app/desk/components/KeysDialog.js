import { observer } from 'mobx-react';
import { useStores } from '../../src/shared.js';
import Dialog from '../common/Dialog.js';
import Table from '../common/Table.js';

const KEYS = [
  ['j', 'Open the next report'],
  ['k', 'Open the report before'],
  ['c', 'Close it: a number then picks the outcome, and the next one opens'],
  ['s', 'Set its status'],
  ['p', 'Set its priority'],
  ['a', 'Assign it'],
  ['n', 'Write a private note'],
  ['m', 'Ask the reporter'],
  ['x', 'Tick it, to change many at once'],
  ['/', 'Search'],
  ['Esc', 'Leave a dialog or a field'],
];

export default observer(function KeysDialog({ onClose }) {
  const { session } = useStores();
  return (
    <Dialog onClose={onClose} title="Keyboard shortcuts">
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
      <label className="line">
        <input
          checked={session.hasShortcuts}
          onChange={({ target }) => session.allowShortcuts(target.checked)}
          type="checkbox"
        />
        Use these shortcuts
      </label>
    </Dialog>
  );
});
