export default {
  addendumHeading: 'Anexo a un reporte de alteración del orden',
  addendumStatement:
    'Recibido por {{agency}} el {{received}}, como anexo al reporte con este código. El reporte original no cambia. Guarde este correo junto con su confirmación.',
  addendumSubject:
    'Se recibió un anexo al reporte de alteración del orden {{refCode}}: {{tradeName}}',
  closed: {
    heading: 'Se cerró el reporte {{refCode}}',
    text: 'Si tiene más que decir, abra este reporte de alteración del orden en Mis reportes, en la aplicación, y elija “Agregar a este reporte”.',
  },
  copy: 'Usted recibe esta copia como titular vinculado al permiso.',
  message: {
    heading: 'La autoridad tiene una pregunta sobre el reporte {{refCode}}',
    text: 'Para leerla, abra este reporte de alteración del orden en Mis reportes, en la aplicación. Responda con “Agregar a este reporte”.',
  },
  statement:
    'Recibido por {{agency}} el {{received}}. Este es el reporte autorizado del incidente según las reglas administrativas de la autoridad (16 TAC §35.1). Guarde este correo como comprobante de que reportó.',
  subject:
    'Se recibió el reporte de alteración del orden {{refCode}}: {{tradeName}}',
  trialStatement:
    'Este servidor de prueba recibió lo siguiente el {{received}}. Fuera de una prueba, este correo sería el reporte autorizado del incidente. Este no lo es y no cumple ningún plazo: envíe una alteración del orden real a {{channel}}. $t(terms.breachDeadline)',
};
