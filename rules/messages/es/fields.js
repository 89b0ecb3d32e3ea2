export default {
  characters: '{{length, number}} de {{max, number}} caracteres',
  charactersShort:
    '{{length, number}} de {{max, number}} caracteres ({{min}} o más)',
  clockWrong:
    'El reloj de este dispositivo está mal. Corríjalo y vuelva a indicar la fecha y la hora del incidente.',
  datePart: '{{label}}: fecha',
  email: 'Escriba un correo electrónico, como nombre@example.com.',
  emailAccents: 'Antes de la @, use letras sin acentos y sin ñ.',
  halfPosition: 'Indique lat y lon, o ninguno de los dos.',
  id: 'Indique un id.',
  invalid: 'Esto falta o no es válido.',
  name: 'Escriba su nombre.',
  numberBetween: 'Escriba un número del {{min}} al {{max}}.',
  oneOf: 'Use uno de estos: {{values}}.',
  permitNumber: 'Escriba el número de permiso.',
  phone: 'Escriba un número de teléfono con su código de área.',
  shortDescription: 'Describa lo que pasó con {{min}} caracteres como mínimo.',
  time: 'Escriba la fecha y la hora.',
  timeInFuture: 'La fecha y la hora no pueden estar en el futuro.',
  timeOffset:
    'Indique la fecha y la hora con su diferencia de UTC, como 2027-01-05T21:30:00-06:00.',
  timePart: '{{label}}: hora',
  timeThere: '{{here}}; en el negocio, {{there}}',
  timeTooOld: 'La fecha no puede ser de hace más de {{days}} días.',
  tooLong: 'Use {{max, number}} caracteres como máximo.',
  trueOrFalse: 'Use true o false.',
  uuid: 'El id debe ser un UUID.',
  wholeNumberBetween:
    'Escriba un número entero del {{min, number}} al {{max, number}}.',
};
