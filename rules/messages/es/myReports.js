const KEEPS_TRYING = 'La aplicación sigue intentando mientras esté abierta.';

export default {
  addedByCode: 'Reporte agregado con su código',
  additionLost: {
    text: 'Puede que el servidor se haya restaurado con un respaldo anterior. Agréguelo de nuevo, o nadie lo leerá.',
    title: 'El servidor no tiene lo último que agregó',
  },
  anonymous: 'Anónimo',
  cancelling: {
    tag: 'Comprobando',
    text: 'El texto y las fotos ya se borraron de este dispositivo. La respuesta aparecerá aquí cuando haya conexión con el servidor.',
    title: 'Comprobando si ya había llegado',
  },
  changesNotSent:
    'Ya se presentó una versión anterior. Si envía estos cambios, se presenta un segundo reporte.',
  codeInside: 'Su código se ve una sola vez, al abrirlo',
  earlierVersion: {
    label: 'Versión anterior de un reporte',
    text: 'Se presentó tal como lo envió la primera vez. Sus cambios aparecen en Mis reportes como no enviados.',
    title: 'Ya había llegado una versión anterior',
  },
  edit: 'Editar',
  empty: {
    text: 'Los reportes que presente aparecerán aquí, con su código de referencia y su estado.',
    title: 'Todavía no hay reportes',
  },
  filed:
    'Se presentó su reporte sobre {{place}}. Sígalo en Mis reportes, en este dispositivo.',
  filedAnonymously:
    'Se presentó su reporte anónimo sobre {{place}}. Sígalo en Mis reportes, en este dispositivo.',
  fix: 'Corregir y reenviar',
  goThere: 'Ir a Mis reportes',
  home: {
    breach:
      'Su reporte de alteración del orden aún no tiene código de referencia',
    continue: 'Continuarlo',
    draft: 'Tiene un reporte sin terminar',
    draftText: 'No llegará a la agencia hasta que usted lo envíe.',
    failed_one: 'No se pudo enviar {{count}} reporte',
    failed_other: 'No se pudieron enviar {{count}} reportes',
    look: 'Revisar',
    queued_one: '{{count}} reporte en espera de envío',
    queued_other: '{{count}} reportes en espera de envío',
    seeWhy: 'Ver por qué',
    unfinishedTask: 'Algo quedó sin terminar',
  },
  lost: {
    again: 'Reportar de nuevo',
    tag: 'No está en el servidor',
    text: 'Puede que el servidor se haya restaurado con un respaldo anterior. Nadie leerá este reporte si no lo presenta de nuevo.',
    title: 'El servidor no tiene este reporte',
  },
  mayHaveGone:
    'Puede que ya se haya presentado, y ahora no se puede consultar al servidor. Vuelva a intentarlo cuando tenga conexión.',
  noCode: 'Aún sin código',
  notHere: 'Este reporte ya no está en este dispositivo',
  photosLost: {
    text_one:
      'El archivo ya no estaba en este dispositivo. Lo demás sí se envió. Puede agregar una foto desde la página del reporte.',
    text_other:
      'Los archivos ya no estaban en este dispositivo. Lo demás sí se envió. Puede agregar fotos desde la página del reporte.',
    title_one: 'No se envió {{count}} foto',
    title_other: 'No se enviaron {{count}} fotos',
  },
  photosWait:
    'Sus fotos aún no se envían. Mientras la aplicación esté abierta, las agregará en cuanto el servidor tenga espacio.',
  private: 'Privado',
  privateWaiting:
    'En Mis reportes solo aparece como “Privado”. Cuando se envíe, ábralo ahí para ver su código. Después se borra de este dispositivo.',
  remove: {
    code: 'Quitar {{refCode}}',
    place: 'Quitar el reporte sobre {{place}}',
    question: '¿Quitarlo de este dispositivo?',
    warnings: {
      addition:
        'Se borrará de este dispositivo y no se volverá a enviar. Si ya llegó, se queda en el reporte.',
      cancelling:
        'La aplicación dejará de comprobarlo, así que usted no sabrá si se presentó.',
      filed:
        'El reporte sigue presentado, pero este dispositivo lo olvidará, junto con su código de referencia y su clave.',
      filedWithAddition:
        '$t(myReports.remove.warnings.filed) Se borrará lo que agregó y aún no se envía.',
      lost: 'Este dispositivo olvidará el reporte y su código de referencia.',
      unsent:
        'Se borrará de este dispositivo y no se volverá a enviar. Si ya llegó, la aplicación se lo dirá.',
    },
    yes: 'Quitarlo',
  },
  removed: 'Un reporte que usted quitó',
  replaceDraft: {
    text: 'Si edita este, se borra el que está sin terminar.',
    yes: 'Borrarlo y editar',
  },
  sendNow: 'Enviar ahora',
  sendWithoutPhotos: 'Enviar ya y las fotos después',
  signIn: 'Iniciar sesión',
  signInExpired:
    'Su sesión venció. Inicie sesión de nuevo para actualizar sus reportes de alteración del orden.',
  stale: 'Estos son los últimos estados que vio este dispositivo.',
  stopped: 'El reporte se detuvo. No se presentó.',
  submitted: 'Reporte enviado',
  tabs: { breach: 'Alteración del orden', violations: 'Infracciones' },
  tooLate: {
    text: 'Sigue presentado, así que su código se queda aquí. Para retirarlo, avise a la agencia desde la página del reporte.',
    title: 'El reporte ya había llegado',
  },
  tooLateToEdit:
    'Ya se había presentado, así que no se puede editar. Puede agregarle información.',
  trial: 'Prueba: no llegó a ninguna autoridad',
  unread: { read: 'Leerlo', title: 'Tiene un mensaje nuevo de la agencia' },
  unsent: {
    additionLimit: {
      text: 'Por ahora no se puede agregar más a este reporte. La aplicación lo volverá a intentar más tarde.',
      title: 'Se enviará más tarde',
    },
    busy: {
      text: 'El servidor recibió demasiados reportes desde esta red. La aplicación enviará este más tarde, si está abierta.',
      title: 'Se enviará más tarde',
    },
    dailyLimit: {
      text: 'Un dispositivo puede enviar {{max}} reportes al día. La aplicación enviará este cuando esté abierta después de la medianoche.',
      title: 'Se enviará mañana',
    },
    device: {
      text: 'Libere espacio si está lleno. La aplicación sigue intentando mientras esté abierta.',
      title: 'Este dispositivo no pudo leerlo o guardarlo',
    },
    edited: {
      text: 'Para que llegue, edítelo y envíelo de nuevo.',
      title: 'Se detuvo para que pueda editarlo',
    },
    keptApart: {
      text: 'Si un reporte con nombre y uno anónimo llegan juntos, se podría saber que son de la misma persona. La aplicación enviará este en menos de una hora, si está abierta.',
      title: 'En espera, por su privacidad',
    },
    noRoom: {
      text: KEEPS_TRYING,
      title: 'El servidor no tiene espacio para fotos por ahora',
    },
    offline: {
      text: 'La aplicación lo enviará cuando esté abierta y tenga conexión.',
      title: 'Se enviará cuando haya conexión',
    },
    refused: {
      text: '{{problems}}',
      title: 'El servidor no pudo aceptarlo',
    },
    saved: 'Está guardado en este dispositivo.',
    sending: {
      text: 'Deje la aplicación abierta hasta que se envíe.',
      title: 'Enviando…',
    },
    server: {
      text: KEEPS_TRYING,
      title: 'El servidor no puede recibirlo por ahora',
    },
    slow: {
      text: `La conexión se trabó. ${KEEPS_TRYING}`,
      title: '$t(myReports.unsent.offline.title)',
    },
    tooLarge: {
      text: 'Quite una foto y envíelo de nuevo. Una vez presentado, podrá agregar fotos de una en una.',
      title: 'Demasiado grande para el servidor',
    },
  },
  yourReport: 'Su reporte',
};
