import { useId, useLayoutEffect, useRef } from 'react';
import Button from './Button.js';

/** A modal window. Render it only while it is open. */
export default function Dialog({ children, className, onClose, title }) {
  const dialog = useRef(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const element = dialog.current;
    element.showModal();
    element.querySelector('input, textarea')?.focus();
    // Closing gives the focus back to where it was.
    return () => element.close();
  }, []);

  function cancel(event) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      aria-labelledby={titleId}
      className={className}
      onCancel={cancel}
      // A second Escape cannot be refused, but only `onClose` may end it.
      onClose={() => dialog.current?.showModal()}
      ref={dialog}
    >
      <header>
        <h2 id={titleId}>{title}</h2>
        <Button icon="close" label="Dismiss" look="quiet" onClick={onClose} />
      </header>
      {children}
    </dialog>
  );
}
