import { Circle, G, Text } from 'react-native-svg';
import { PALETTE } from '../../../theme.js';
import { MAP_COLORS } from '../colors.js';

const LOOKS = {
  city: { dot: 3, fill: MAP_COLORS.townName, fontWeight: '700' },
  county: { fill: MAP_COLORS.countyName, letterSpacing: 1 },
  pin: { fill: PALETTE.tealDark, fontWeight: '700' },
  town: { dot: 2, fill: MAP_COLORS.town },
};

/** A name with a halo, and a town's dot, at a screen point. */
export default function PlaceLabel({
  label: { fontSize, kind, offset, text },
  x,
  y,
}) {
  const { dot, ...look } = LOOKS[kind];
  const lettering = {
    ...look,
    fontSize,
    textAnchor: 'middle',
    x,
    y: y + offset + fontSize * 0.35,
  };
  return (
    <G>
      {dot && <Circle cx={x} cy={y} fill={MAP_COLORS.town} r={dot} />}
      <Text
        {...lettering}
        stroke={MAP_COLORS.land}
        strokeLinejoin="round"
        strokeWidth={3}
      >
        {text}
      </Text>
      <Text {...lettering}>{text}</Text>
    </G>
  );
}
