import { observer } from 'mobx-react';
import { formatNumber, useStores } from '../../src/shared.js';
import Button from '../common/Button.js';
import DialogButton from '../common/DialogButton.js';
import { hrefOf } from '../stores/RouteStore.js';
import Brand from './Brand.js';
import KeysDialog from './KeysDialog.js';

export default observer(function DeskBar({ pages }) {
  const { counts, route, session } = useStores();
  return (
    <header className="bar">
      <Brand />
      <nav aria-label="Pages">
        {Object.entries(pages).map(([page, { count, title }]) => (
          <a
            aria-current={page === route.page ? 'page' : undefined}
            href={hrefOf(page)}
            key={page}
          >
            {title}{' '}
            {counts.value?.[count] > 0 && (
              <span className="count">{formatNumber(counts.value[count])}</span>
            )}
          </a>
        ))}
      </nav>
      <span>{session.email}</span>
      <DialogButton
        dialog={(onClose) => <KeysDialog onClose={onClose} />}
        icon="keyboard"
        label="Keyboard shortcuts"
        look="quiet"
        shortcut="?"
      />
      <Button icon="logout" look="quiet" onClick={session.signOut}>
        Sign out
      </Button>
    </header>
  );
});
