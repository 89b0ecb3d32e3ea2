export default {
  changeEmail: 'Cambiar correo',
  checkEmail: 'Revise su correo',
  code: 'Código',
  codeMail: {
    failed:
      'Sirve cualquier código enviado a {{email}} en los últimos {{minutes}} minutos.',
    resent: '$t(account.codeMail.sent)',
    sending:
      'Todavía estamos enviando un código de 6 dígitos a {{email}}. Escríbalo cuando llegue.',
    sent: 'Enviamos un código de 6 dígitos a {{email}}. Sirve durante {{minutes}} minutos.',
  },
  deletion: {
    done: 'Su cuenta fue eliminada',
    erased:
      'Su cuenta con su nombre, sus vínculos con permisos y su sesión en todos los dispositivos. Se cambian los códigos para empleados que usted conocía y se avisa a los titulares.',
    erasedTitle: 'Lo que se borra al eliminar su cuenta',
    failed: 'No se pudieron revisar sus permisos',
    final: 'La cuenta de {{email}} no se podrá recuperar.',
    keptComplaints:
      'Los reportes de infracciones nunca fueron parte de su cuenta, así que no cambian.',
    keptDrafts:
      'Un borrador en otro dispositivo solo se guarda allí, así que descártelo allí primero.',
    keptRecord:
      'Si se vinculó a un permiso, o lo pidió, la autoridad conserva su correo en sus registros. Así, quien fue retirado no puede volver con una cuenta nueva.',
    keptReports:
      'Los reportes de alteración del orden que presentó se conservan, con su nombre y su correo. Son registros de la autoridad y el comprobante del titular. Usted ya no podrá abrirlos.',
    keptTitle: 'Lo que se conserva, y por qué',
    lastHolder_one:
      'Usted es el único titular vinculado de {{name}}. Sin usted, nadie podrá administrar a sus empleados ni leer todos sus reportes. Pida antes que se vincule otro titular.',
    lastHolder_other:
      'Usted es el único titular vinculado de {{count}} permisos, entre ellos {{name}}. Sin usted, nadie podrá administrar a sus empleados ni leer todos sus reportes. Pida antes que se vincule otro titular.',
    question: '¿Eliminar su cuenta?',
    submit: 'Eliminar mi cuenta',
    title: 'Eliminar la cuenta',
    yes: 'Eliminarla',
  },
  emailHint:
    'Use su correo del trabajo si tiene uno. Con un correo nuevo se registra una cuenta nueva.',
  expired: 'Su sesión venció. Inicie sesión de nuevo para seguir donde estaba.',
  forWhom: 'Para titulares de permisos y empleados',
  intro:
    'Le enviamos un código por correo, así que no hay contraseña. Para buscar o reportar una infracción no necesita una cuenta.',
  mail: {
    enter: 'Escriba este código en la aplicación',
    heading: 'Su código para iniciar sesión',
    ignore: 'Si usted no pidió iniciar sesión, puede ignorar este correo.',
    longCode:
      'Si la aplicación dice que hubo demasiados intentos, escriba este código largo: {{code}}',
    once: 'Sirve una sola vez, durante {{minutes}} minutos. No se lo dé a nadie: quien lo tenga puede presentar reportes a su nombre.',
    subject: '{{code}} es su código para iniciar sesión',
  },
  maybeSent:
    'No pudimos confirmar si se envió el código. Si no llega, toque Reenviar código.',
  noCode: 'Escriba el código de 6 dígitos que viene en el correo.',
  resend: 'Reenviar código',
  resent: 'Un código nuevo va en camino.',
  review: {
    complaints: 'Reportes de infracciones',
    empty: 'No hay reportes así',
    emptyText: 'Los reportes aparecen aquí, del más antiguo al más reciente.',
    failed: 'No se pudieron cargar los reportes',
    happened: 'Ocurrió el {{time}}',
  },
  reviewingEnded:
    'La sesión de un revisor dura {{hours}} horas. Inicie sesión de nuevo para continuar.',
  secondFactor: {
    code: 'Código de la aplicación de autenticación',
    codeText:
      'Escriba el código de 6 dígitos que muestra ahora su aplicación de autenticación.',
    codeTitle: 'Abra su aplicación de autenticación',
    failed: 'No se pudo comprobar su sesión',
    key: 'O escriba esta clave en la aplicación',
    lost: '¿Perdió su teléfono? Pida a quien administra el servidor que restablezca su segundo factor.',
    mail: {
      done: 'Se configuró una aplicación de autenticación para su cuenta de revisor. Se le pedirá su código cada vez que inicie sesión.',
      heading: 'Su aplicación de autenticación quedó configurada',
      notYou:
        'Si no fue usted, otra persona puede leer su correo y los reportes. Avise de inmediato a quien administra el servidor.',
    },
    noCode: 'Escriba el código de 6 dígitos de su aplicación de autenticación.',
    notSetUp: 'Primero configure una aplicación de autenticación.',
    qrCode: 'Código QR para una aplicación de autenticación',
    setupText:
      'Los revisores la necesitan para abrir reportes. Escanee con ella este código QR y escriba el código que muestre.',
    setupTitle: 'Configure una aplicación de autenticación',
    submit: 'Continuar',
    tooMany:
      'Hoy se probaron demasiados códigos incorrectos. Inténtelo después de la medianoche o pida a quien administra el servidor que restablezca su segundo factor.',
  },
  sendCode: 'Enviarme un código',
  signIn: 'Iniciar sesión',
  trialHint:
    'Un servidor de prueba sin servidor de correo muestra el mensaje en su consola.',
  useLongCode:
    'Se probaron demasiados códigos incorrectos. Escriba el código largo que viene en el mismo correo.',
  useNewestCode:
    'Se acaban de enviar varios códigos a este correo. Escriba el más reciente.',
};
