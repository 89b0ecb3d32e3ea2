import { Circle, G } from 'react-native-svg';
import { PALETTE } from '../../../theme.js';
import { MAP_COLORS } from '../colors.js';
import HaloText from './HaloText.js';

const LOOKS = {
  city: { dot: 3, fill: MAP_COLORS.townName, fontWeight: '700' },
  county: { fill: MAP_COLORS.countyName, letterSpacing: 1 },
  pin: { fill: PALETTE.tealDark, fontWeight: '700' },
  town: { dot: 2, fill: MAP_COLORS.town },
};

/** A name, and a town's dot, at a screen point. */
export default function PlaceLabel({
  label: { fontSize, kind, offset, text },
  x,
  y,
}) {
  const { dot, ...look } = LOOKS[kind];
  return (
    <G>
      {dot && <Circle cx={x} cy={y} fill={MAP_COLORS.town} r={dot} />}
      <HaloText
        {...look}
        fontSize={fontSize}
        halo={MAP_COLORS.land}
        text={text}
        x={x}
        y={y + offset}
      />
    </G>
  );
}
