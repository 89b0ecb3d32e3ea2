import { memo } from 'react';
import { G, Rect } from 'react-native-svg';
import { MAP_COLORS } from '../colors.js';
import HaloText from './HaloText.js';

const SHIELD_HEIGHT = 16;

const Lettering = memo(function Lettering({ fontSize, isShield, text, width }) {
  return (
    <>
      {isShield && (
        <Rect
          fill={MAP_COLORS.street}
          height={SHIELD_HEIGHT}
          rx={4}
          stroke={MAP_COLORS.freewayEdge}
          width={width}
          x={-width / 2}
          y={-SHIELD_HEIGHT / 2}
        />
      )}
      <HaloText
        fill={MAP_COLORS.streetName}
        fontSize={fontSize}
        fontWeight={isShield ? '700' : '400'}
        halo={MAP_COLORS.street}
        text={text}
        x={0}
        y={0}
      />
    </>
  );
});

/** A name along its street, or a route's number on a shield, at a screen point. */
export default function StreetLabel({ label: { degrees, lettering }, x, y }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${degrees})`}>
      <Lettering {...lettering} />
    </G>
  );
}
