export default {
  mail: {
    enter: 'Escriba este código en la aplicación',
    heading: 'Su código para iniciar sesión',
    ignore: 'Si usted no pidió iniciar sesión, puede ignorar este correo.',
    longCode:
      'Si la aplicación dice que hubo demasiados intentos, escriba este código largo: {{code}}',
    once: 'Sirve una sola vez, durante {{minutes}} minutos. No se lo dé a nadie: quien lo tenga puede presentar reportes a su nombre.',
    subject: '{{code}} es su código para iniciar sesión',
  },
  noCode: 'Escriba el código de 6 dígitos que viene en el correo.',
  reviewingEnded:
    'La sesión de un revisor dura {{hours}} horas. Inicie sesión de nuevo para continuar.',
  useLongCode:
    'Se probaron demasiados códigos incorrectos. Escriba el código largo que viene en el mismo correo.',
  useNewestCode:
    'Se acaban de enviar varios códigos a este correo. Escriba el más reciente.',
};
