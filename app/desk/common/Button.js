import { Children } from 'react';
import { Glyph } from '../../src/shared.js';

/** A Glyph in the color of the text around it. */
export const Icon = ({ name, size = 16 }) => (
  <Glyph color="inherit" name={name} size={size} />
);

/**
 * A button sized for a mouse. `look` is solid, danger, quiet or link. With no
 * children it is its icon alone, named by `label`. `shortcut` is its key.
 */
export default function Button({
  children,
  icon,
  label,
  look = '',
  shortcut,
  ...props
}) {
  const hint = [!children && label, shortcut && `Key: ${shortcut}`];
  return (
    <button
      aria-keyshortcuts={shortcut}
      aria-label={label}
      className={`button ${look}`}
      title={hint.filter(Boolean).join('. ') || undefined}
      type="button"
      {...props}
    >
      {icon && <Icon name={icon} size={18} />}
      {Children.map(children, (child) =>
        typeof child === 'string' ? <span>{child}</span> : child,
      )}
    </button>
  );
}
