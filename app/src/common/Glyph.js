import MaterialIcon from '../device/MaterialIcon.js';
import { PALETTE } from '../theme.js';

/** A Material icon. It only decorates: the text beside it carries the meaning. */
export default function Glyph({ color = PALETTE.teal, name, size = 24 }) {
  return <MaterialIcon aria-hidden color={color} name={name} size={size} />;
}
