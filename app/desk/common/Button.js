import Icon from './Icon.js';

/**
 * A button sized for a mouse. `look` is solid, danger or quiet. With no children
 * it is its icon alone, named by `label`. `shortcut` is the key that presses it.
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
      {children}
    </button>
  );
}
