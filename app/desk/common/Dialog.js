import {
  createContext,
  Fragment,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import Button from './Button.js';

const OpenDialog = createContext(null);

/**
 * Shows the dialogs that its children open. They belong to the page, and not to
 * their button, which the very act that they ask about may take away.
 */
export function DialogHost({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const [open] = useState(
    () => (dialog) => setDialogs((others) => [...others, dialog]),
  );
  const close = (dialog) =>
    setDialogs((all) => all.filter((other) => other !== dialog));

  useEffect(() => {
    const closeAll = () => setDialogs([]);
    addEventListener('hashchange', closeAll);
    return () => removeEventListener('hashchange', closeAll);
  }, []);

  return (
    <OpenDialog value={open}>
      {children}
      {dialogs.map((dialog, depth) => (
        <Fragment key={depth}>{dialog(() => close(dialog))}</Fragment>
      ))}
    </OpenDialog>
  );
}

/** Gives a function that opens `dialog(onClose)`. */
export const useOpenDialog = () => use(OpenDialog);

/** A Button that opens `dialog(onClose)`. */
export function DialogButton({ dialog, ...button }) {
  const open = useOpenDialog();
  return (
    <Button aria-haspopup="dialog" onClick={() => open(dialog)} {...button} />
  );
}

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
