import { useState } from 'react';
import { createPortal } from 'react-dom';
import Button from './Button.js';

/** A Button that opens `dialog(onClose)`. */
export default function DialogButton({ dialog, ...button }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
        {...button}
      />
      {isOpen &&
        createPortal(
          dialog(() => setIsOpen(false)),
          document.body,
        )}
    </>
  );
}
