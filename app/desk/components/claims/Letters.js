import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { formatDay, print, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import FormDialog, { FormButton } from '../../common/FormDialog.js';
import { counted } from '../../labels.js';

const Letter = ({ address, body, from, issuedAt, recipient }) => (
  <article className="letter">
    <header>
      <h1>{from}</h1>
      <p>{formatDay(issuedAt)}</p>
      <address>{`${recipient}\n${address}`}</address>
    </header>
    {body.split('\n\n').map((paragraph, index) => (
      <p className={/^\s/.test(paragraph) ? 'set-off' : undefined} key={index}>
        {paragraph.replace(/^ +/gm, '')}
      </p>
    ))}
  </article>
);

/** Prints a batch, and asks whether it came out. Only then is it issued. */
function Batch({ letters }) {
  const { claims } = useStores();
  useEffect(() => {
    const timer = setTimeout(print);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <FormDialog
        cancelTitle="No, keep them waiting"
        onClose={() => claims.setLetters([])}
        send={claims.confirmLetters}
        submitTitle="Yes, mark as issued"
        text="Mail them only if you answer yes. Otherwise they stay on the list, and get new codes when they are printed later."
        title={`Did ${counted(letters.length, 'letter')} come out of the printer?`}
      >
        <Button icon="print" look="link" onClick={print}>
          Print again
        </Button>
      </FormDialog>
      {createPortal(
        <div className="print-sheet">
          {letters.map((letter) => (
            <Letter key={letter.id} {...letter} />
          ))}
        </div>,
        document.body,
      )}
    </>
  );
}

export default observer(function Letters() {
  const { letters, list, writeLetters } = useStores().claims;
  const due = list.value?.lettersDue;
  return (
    <>
      {list.value && (
        <FormButton
          disabled={due === 0}
          form={{
            send: () => writeLetters(),
            submitTitle: 'Print',
            text: 'Print on letter paper, on one side and at actual size, and fold in three for a No. 10 window envelope.',
            title: `Print ${counted(due, 'letter')}?`,
          }}
          icon="print"
          look="solid"
        >
          {due > 0
            ? `Print ${counted(due, 'waiting letter')}`
            : 'No letters waiting'}
        </FormButton>
      )}
      {letters.length > 0 && <Batch letters={letters} />}
    </>
  );
});
