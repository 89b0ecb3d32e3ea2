export default {
  approximate: 'approximate location',
  cluster: '{{count, number}} businesses, zoom in',
  county: '{{name}} Co.',
  credit: 'Streets: U.S. Census Bureau',
  failed: 'The map could not be loaded. Reload the page when you are online.',
  feet: '{{feet}} ft',
  here_one: '{{count, number}} business here',
  here_other: '{{count, number}} businesses here',
  loading: 'Loading the map',
  near: 'Near {{town}}, {{county}} County',
  noDetail:
    'The map could not be updated, so some pins stand for a whole area.',
  oneSpot: '{{count, number}} businesses at one spot',
  reset: 'Reset the view',
  results: 'Map of the results',
  rowsOnly:
    'The map could not be updated. It shows only the rows loaded so far.',
  showing: 'Map showing {{name}}',
  unmapped_one:
    'Not on the map: {{count, number}} result with no location in Texas.',
  unmapped_other:
    'Not on the map: {{count, number}} results with no location in Texas.',
  youAreHere: 'You are here',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
