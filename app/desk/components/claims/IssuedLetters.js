import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { formatDay, Notice, print, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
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

/** Prints letters as they are issued, and keeps them in case the paper jams. */
export default observer(function IssuedLetters() {
  const { claims } = useStores();
  const { letters } = claims;

  useEffect(() => claims.onIssued(() => setTimeout(print)), [claims]);

  if (letters.length === 0) return null;
  return (
    <div className="card">
      <Notice
        icon="mail"
        live
        text="Their codes cannot be shown again once you are done, reload or sign out. Check that each came out of the printer."
        title={`${counted(letters.length, 'letter')} issued`}
      >
        <div className="line spaced">
          <Button icon="print" onClick={print}>
            Print again
          </Button>
          <Button onClick={claims.putLettersAway}>Done</Button>
        </div>
      </Notice>
      {createPortal(
        <div className="print-sheet">
          {letters.map((letter) => (
            <Letter key={letter.id} {...letter} />
          ))}
        </div>,
        document.body,
      )}
    </div>
  );
});
