import { observer } from 'mobx-react';
import { useStores } from '../../src/shared.js';
import Button from '../common/Button.js';

export default observer(function UndoBar() {
  const { last, show, undo } = useStores().undo;
  return (
    <div aria-label="Last change" role="status">
      {last && (
        <div className="undo line">
          <span>{last.text}</span>
          {last.undoId && (
            <Button icon="undo" onClick={undo} shortcut="z">
              Undo
            </Button>
          )}
          <Button
            icon="close"
            label="Hide this message"
            look="quiet"
            onClick={() => show(null)}
          />
        </div>
      )}
    </div>
  );
});
