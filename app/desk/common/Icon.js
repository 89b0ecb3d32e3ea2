import { Glyph } from '../../src/shared.js';

/** A Glyph in the color of the text around it. */
export default function Icon({ name, size = 16 }) {
  return <Glyph color="inherit" name={name} size={size} />;
}
