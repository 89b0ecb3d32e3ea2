export default {
  bodies: {
    closed:
      'Para ver cómo terminó, abra Mis reportes en la aplicación. Si sabe algo más, todavía puede agregarlo ahí.',
    message:
      'Para leerlo y responder, abra Mis reportes en la aplicación. En otro dispositivo, agregue el reporte con este código y su clave de seguimiento.',
    receipt:
      'Guarde este código. Con él puede seguir su reporte en Mis reportes, en la aplicación.',
  },
  subjects: {
    closed: 'Se cerró el reporte {{refCode}}',
    message: 'Hay un mensaje sobre el reporte {{refCode}}',
    receipt: 'Se envió el reporte {{refCode}}',
  },
  why: 'Esta dirección se dio junto con el reporte. Si no fue usted, puede ignorar este correo. Nadie lee las respuestas a este correo.',
};
