export default {
  badAddress: 'La dirección no es válida.',
  badJson: 'El cuerpo no es JSON válido.',
  city: 'Escriba una ciudad.',
  emptyAddition: 'Escriba algo o agregue una foto.',
  emptyJson: 'El cuerpo JSON está vacío.',
  followUpKey: 'Escriba las 16 letras y números de la clave de seguimiento.',
  longAddress: 'La dirección o los encabezados son demasiado largos.',
  refCode: 'Escriba las 8 letras y números del código de referencia.',
  shortQuery: 'Escriba por lo menos {{min}} caracteres.',
  tooLarge: 'La solicitud es demasiado grande.',
  unreadable: 'No se pudo leer la solicitud.',
  wrongType: 'Esta solicitud no acepta ese tipo de contenido.',
};
