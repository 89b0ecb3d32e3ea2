import { PALETTE } from '../../theme.js';

export const MAP_COLORS = {
  area: 'rgba(30, 113, 126, 0.16)',
  areaEdge: PALETTE.teal,
  border: '#9aa39c',
  countyLine: '#d5d0c0',
  countyName: '#6d6a5e',
  elsewhere: '#e6e6e1',
  grid: '#efebdf',
  land: '#faf8f1',
  panel: 'rgba(255, 255, 255, 0.9)',
  stateLine: '#cfd0c9',
  town: PALETTE.inkMuted,
  townName: PALETTE.ink,
  water: '#c5e1e8',
};
