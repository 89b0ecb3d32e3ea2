import { PALETTE } from '../../theme.js';

export const MAP_COLORS = {
  area: PALETTE.mapArea,
  areaEdge: PALETTE.teal,
  border: PALETTE.mapBorder,
  countyLine: PALETTE.mapCountyLine,
  countyName: PALETTE.mapCountyName,
  elsewhere: PALETTE.mapElsewhere,
  grid: PALETTE.mapGrid,
  land: PALETTE.mapLand,
  panel: PALETTE.mapPanel,
  stateLine: PALETTE.mapStateLine,
  town: PALETTE.inkMuted,
  townName: PALETTE.ink,
  water: PALETTE.mapWater,
};
