export default {
  assignee: 'Indique una persona o una oficina.',
  businessId: 'Indique el id de un negocio registrado.',
  caseNumber: 'Escriba el número de caso.',
  duplicateOf: 'Indique el id o el código de referencia de otro reporte.',
  reason: 'Diga por qué se vuelve a abrir el reporte.',
  text: 'Escriba el texto.',
  version: 'Indique la versión que mostraba el reporte.',
};
