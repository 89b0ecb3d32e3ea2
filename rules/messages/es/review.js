export default {
  assignee: 'Indique una persona o una oficina.',
  businessId: 'Indique el id de un negocio registrado.',
  caseNumber: 'Escriba el número de caso.',
  cursor: 'Este servidor no ha dado ese cursor. Empiece de nuevo sin cursor.',
  day: 'Indique un día como AAAA-MM-DD.',
  duplicateOf:
    'Indique el id o el código de referencia de otro reporte de este tipo que no sea un duplicado.',
  hasOutcome:
    'Este reporte se cerró con otro resultado. Primero vuelva a abrirlo.',
  ids: 'Indique los id de 1 a 500 reportes.',
  noChange: 'Diga qué hay que cambiar.',
  notClosed: 'Este reporte no está cerrado.',
  outcomeCloses: 'Solo un reporte cerrado tiene resultado.',
  reason: 'Diga por qué se vuelve a abrir el reporte.',
  text: 'Escriba el texto.',
  unknownField: 'Este parámetro no existe.',
  version: 'Indique la versión que mostraba el reporte.',
};
