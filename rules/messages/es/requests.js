export default {
  badAddress: 'La dirección no es válida.',
  badJson: 'El cuerpo no es JSON válido.',
  city: 'Escriba una ciudad.',
  emptyJson: 'El cuerpo JSON está vacío.',
  longAddress: 'La dirección o los encabezados son demasiado largos.',
  shortQuery: 'Escriba por lo menos {{min}} caracteres.',
  tooLarge: 'La solicitud es demasiado grande.',
  unreadable: 'No se pudo leer la solicitud.',
  wrongType: 'Esta solicitud no acepta ese tipo de contenido.',
};
