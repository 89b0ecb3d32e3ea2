export default {
  approximate: 'ubicación aproximada',
  cluster: '{{count, number}} negocios, acercar',
  county: 'Condado de {{name}}',
  credit: 'Calles: Oficina del Censo de EE. UU.',
  failed:
    'No se pudo cargar el mapa. Recargue la página cuando tenga conexión.',
  feet: '{{feet}} pies',
  here_one: '{{count, number}} negocio aquí',
  here_other: '{{count, number}} negocios aquí',
  loading: 'Cargando el mapa',
  near: 'Cerca de {{town}}, condado de {{county}}',
  noDetail:
    'No se pudo actualizar el mapa, así que algunos puntos representan toda una zona.',
  oneSpot: '{{count, number}} negocios en un mismo punto',
  reset: 'Volver a la vista inicial',
  results: 'Mapa de los resultados',
  rowsOnly:
    'No se pudo actualizar el mapa. Solo muestra los resultados ya cargados.',
  showing: 'Mapa que muestra {{name}}',
  unmapped_one:
    'Fuera del mapa: {{count, number}} resultado sin ubicación en Texas.',
  unmapped_other:
    'Fuera del mapa: {{count, number}} resultados sin ubicación en Texas.',
  youAreHere: 'Usted está aquí',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
};
