export default {
  afterReceipt: 'No pudo ocurrir después de que llegó el reporte.',
  assignee: 'Indique una persona o una oficina.',
  breachStays:
    'Un reporte de alteración del orden se queda con el negocio de su permiso.',
  businessId: 'Indique el id de un negocio registrado.',
  caseNumber: 'Escriba el número de caso.',
  channel:
    'Indique cómo llegó: por teléfono, correo electrónico, correo postal o en persona.',
  cursor: 'Este servidor no ha dado ese cursor. Empiece de nuevo sin cursor.',
  day: 'Indique un día como AAAA-MM-DD.',
  duplicateOf:
    'Indique el id o el código de referencia de otro reporte de este tipo que siga abierto.',
  duplicateOutcome:
    'Un reporte que tiene un original se cierra como duplicado.',
  filerName: 'Indique quién lo reportó.',
  hasOutcome:
    'Este reporte se cerró con otro resultado. Primero vuelva a abrirlo.',
  ids: 'Elija de 1 a 500 reportes, o todos los que coincidan con los filtros.',
  noChange: 'Diga qué hay que cambiar.',
  noReviewer: 'Ningún revisor tiene esta dirección.',
  notClosed: 'Este reporte no está cerrado.',
  otherTotal: 'Ahora coincide otra cantidad de reportes. No se cambió nada.',
  outcomeCloses: 'Solo un reporte cerrado tiene resultado.',
  permitNumber: 'Ningún permiso registrado tiene este número.',
  reason: 'Diga por qué se vuelve a abrir el reporte.',
  recipient: 'Indique quién recibe la copia.',
  releaseIds: 'Una copia contiene de 1 a 100 reportes.',
  text: 'Escriba el texto.',
  tooManyMatches: 'Coinciden más de {{max, number}} reportes. Use más filtros.',
  unknownField: 'Este parámetro no existe.',
  version: 'Indique la versión que mostraba el reporte.',
};
