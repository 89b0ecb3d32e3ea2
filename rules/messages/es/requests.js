export default {
  badAddress: 'La dirección no es válida.',
  badJson: 'El cuerpo no es JSON válido.',
  badMultipart: 'El cuerpo multipart está mal formado o incompleto.',
  cancelled: 'Este reporte se canceló y no se presentó.',
  city: 'Escriba una ciudad.',
  deviceLimit: 'Un dispositivo puede enviar {{max}} reportes al día.',
  emptyAddition: 'Escriba algo o agregue una foto.',
  emptyJson: 'El cuerpo JSON está vacío.',
  followUpKey: 'Escriba las 16 letras y números de la clave de seguimiento.',
  longAddress: 'La dirección o los encabezados son demasiado largos.',
  longField: 'Esto es demasiado largo.',
  noDeviceLimit:
    'Hoy ya no se aceptan más reportes sin el encabezado X-Device-Token.',
  noMoreAdditions:
    'Ya agregó información a este reporte {{max}} veces. Para algo más, haga un reporte nuevo.',
  notMultipart: 'Envíe esto como multipart/form-data.',
  photoLimits:
    'Adjunte hasta {{max}} fotos, de {{megabytes}} MB o menos cada una.',
  photoNotAFile: 'Envíe cada foto como archivo en "photos".',
  refCode: 'Escriba las 8 letras y números del código de referencia.',
  refCodes: 'Dé los códigos de referencia una sola vez, separados por comas.',
  repeatedField: 'Envíe este campo una sola vez.',
  shortQuery: 'Escriba por lo menos {{min}} caracteres.',
  tooLarge: 'La solicitud es demasiado grande.',
  tooManyFields: 'Envíe {{max}} campos como máximo.',
  tooManyRefCodes: 'Pida {{max}} códigos de referencia como máximo a la vez.',
  unknownBusiness:
    'Ese negocio no está registrado. Elíjalo de nuevo o escriba su nombre y dirección.',
  unreadable: 'No se pudo leer la solicitud.',
  wrongPair: 'Ningún reporte tiene ese código y esa clave. Revise los dos.',
  wrongType: 'Esta solicitud no acepta ese tipo de contenido.',
};
