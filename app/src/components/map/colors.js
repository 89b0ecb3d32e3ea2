import { PALETTE } from '../../theme.js';

export const MAP_COLORS = {
  area: PALETTE.mapArea,
  areaEdge: PALETTE.teal,
  block: PALETTE.mapBlock,
  border: PALETTE.mapBorder,
  countyLine: PALETTE.mapCountyLine,
  countyName: PALETTE.mapCountyName,
  elsewhere: PALETTE.mapElsewhere,
  freeway: PALETTE.mapFreeway,
  freewayEdge: PALETTE.mapFreewayEdge,
  grid: PALETTE.mapGrid,
  highway: PALETTE.mapHighway,
  land: PALETTE.mapLand,
  panel: PALETTE.mapPanel,
  stateLine: PALETTE.mapStateLine,
  street: PALETTE.mapStreet,
  streetEdge: PALETTE.mapStreetEdge,
  streetName: PALETTE.mapStreetName,
  town: PALETTE.inkMuted,
  townName: PALETTE.ink,
  water: PALETTE.mapWater,
};
