export default {
  addendum: {
    add: 'Agregar a este reporte',
    added: 'Se presentó el anexo.',
    alreadyFiled:
      'Ya se había presentado una versión anterior de este anexo. Sus cambios posteriores no se enviaron.',
    count_one: '{{count}} anexo, abajo',
    count_other: '{{count}} anexos, abajo',
    heading: 'Anexo {{number}}',
    intro:
      'El reporte original nunca cambia. Lo que agregue lleva fecha, se guarda con él y se confirma por correo electrónico.',
    noCaseNumber: 'Déjelo vacío si no ha cambiado.',
    placeholder: 'Una corrección, o algo que supo después',
    submit: 'Enviar anexo',
    text: '¿Qué quiere agregar?',
    textOf: 'Texto del anexo {{number}}',
  },
  agency: {
    asks: 'Pregunta de la autoridad',
    closed: 'Cerrado.',
    howToAnswer: 'Para responder, elija “Agregar a este reporte”.',
    title: 'De la autoridad',
  },
  confirmation: {
    pending: 'Confirmación pendiente',
    resend: 'Reenviar',
    resending: 'La confirmación se está enviando a {{email}}.',
    sent: 'Confirmación enviada',
  },
  deadline: {
    asap: 'Reporte lo antes posible.',
    dueBy: 'Plazo: {{weekday}} {{time}} ({{day}})',
    late: 'Presentado tarde',
    onTime: 'Presentado a tiempo',
    passed:
      'El plazo ya pasó. Un reporte tardío se acepta igual: reporte lo antes posible.',
  },
  draft: {
    checkTime: 'Revise el local, y la fecha y la hora del incidente.',
    continue: 'Seguir con su borrador',
    findPremises: 'Nombre del negocio o permiso',
    otherPremises: 'Buscar otro local',
    resumed: 'Este es un borrador anterior',
    resumedFrom: 'Este es su borrador del {{time}}',
    timeNotSet:
      'Usted no indicó la fecha ni la hora, así que aparecen las actuales. Si el incidente fue antes, cámbielas.',
    write: 'Escribir el reporte ahora',
  },
  errors: {
    afterReceipt:
      'Esa hora aún no llega. Puede que el reloj de su dispositivo esté adelantado: escriba la fecha y hora reales.',
    dailyLimit:
      'Este permiso ya tiene sus {{max}} reportes de hoy, así que este no se presentó. Envíelo a {{channel}}.',
    emptyAddendum:
      'Escriba lo que quiere agregar, o el número de caso de la policía.',
    injuries: 'Indique si alguien resultó herido.',
    locationOnPremises: 'Indique en qué parte del local ocurrió.',
    notYours:
      'Solo quien presentó este reporte, o un titular vinculado a su permiso, puede abrirlo.',
    policeCalled: 'Indique si se llamó a la policía.',
    policeCaseNo: 'Escriba el número de caso de la policía, o “aún no lo dan”.',
    premises: 'Elija el local.',
    resends:
      'La confirmación ya se reenvió varias veces. El reporte está presentado; vuelva a pedir el correo en una hora.',
    serious: 'Elija Sí o No. El plazo depende de eso.',
  },
  facts: {
    address: '$t(common.address)',
    at: 'Agregado',
    contact: 'Persona de contacto',
    county: 'Condado',
    description: 'Lo que pasó, según el reporte',
    dueAt: 'Plazo',
    filerEmail: '$t(common.email)',
    filerName: 'Nombre',
    filerRole: 'Función',
    injuries: 'Hubo heridos',
    late: 'Recibido después del plazo',
    legacyNumber: 'Número anterior',
    locationOnPremises: 'Parte del local',
    occurredAt: '$t(common.dateAndTime)',
    ownerName: 'Dueño',
    permitClass: 'Clase de permiso',
    permitNumber: 'Número de permiso',
    personsInvolved: 'Personas involucradas',
    policeAgency: 'Departamento de policía y agentes',
    policeCalled: 'Se llamó a la policía',
    policeCaseNo: 'Número de caso de la policía',
    serious: 'Disparos, apuñalamiento, homicidio o lesiones corporales graves',
    submittedAt: 'Recibido',
    tradeName: 'Nombre comercial',
    witnesses: 'Testigos',
  },
  form: {
    alreadyFiled:
      'Su código de referencia es {{refCode}}. Lo que haya cambiado después de enviarlo no se presentó: puede agregarlo a ese reporte.',
    caseNumberHint:
      'Si todavía no hay, escriba “aún no lo dan”. Puede agregarlo después.',
    changePremises: 'Cambiar de local',
    checkAgain: 'Volver a revisar',
    confirmationGoesTo: 'La confirmación se envía a {{email}}.',
    contact: 'Persona de contacto y teléfono (opcional)',
    descriptionPlaceholder:
      'Qué pasó, quiénes participaron y qué hizo el personal',
    fileThisToo: 'Presentar también esta versión',
    filedMeanwhile:
      'Su último reporte se presentó, con el código de referencia {{refCode}}.',
    injuries: '¿Alguien resultó herido?',
    isFiled: 'Este reporte ya está presentado.',
    location: 'Lugar dentro del local',
    locationPlaceholder: 'Patio, barra, estacionamiento',
    needsConnection: 'Se necesita conexión para presentarlo.',
    people: 'Testigos y contacto',
    persons: 'Número de personas involucradas',
    police: 'Policía',
    policeAgency: 'Departamento de policía y agentes (opcional)',
    policeCalled: '¿Se llamó a la policía?',
    serious:
      '¿Hubo disparos, apuñalamiento, homicidio o lesiones corporales graves?',
    startAnother: 'Empezar otro reporte',
    witnesses: 'Testigos (opcional)',
    witnessesPlaceholder: 'Nombres y cómo localizarlos',
  },
  list: {
    allPremises: 'Todos los locales',
    choose: 'Filtrar por local',
    count_one: '{{count, number}} reporte',
    count_other: '{{count, number}} reportes',
    empty: 'No hay reportes aquí',
    emptyText:
      'Aquí aparecen los reportes que usted o sus empleados presenten para este local.',
    export: 'Exportar CSV',
    failed: 'No se pudieron cargar los reportes',
    kind: 'Alteración del orden',
    link: 'Alteraciones del orden por local',
    linkDetail: 'Fíltrelas o exporte un CSV',
    notOpened:
      'Ninguna aplicación abrió el archivo. Instale una de hojas de cálculo, o exporte desde un navegador.',
    title: 'Reportes por local',
  },
  notFiled: {
    draftOnly:
      'Envíelo ahora por correo a la autoridad, o preséntelo aquí cuando se vincule al permiso.',
    inactive:
      'El registro estatal no muestra este permiso como activo, así que la aplicación no puede presentar el reporte.',
    maybe:
      'Su último intento no tuvo respuesta. No dé el reporte por presentado hasta ver un código de referencia. Enviarlo otra vez nunca lo duplica.',
    noConnection: 'No hay conexión',
    notLinked: 'Su cuenta no está vinculada al local de este reporte.',
    nothing: 'No se ha presentado nada.',
    offline: 'Este reporte necesita conexión. Lo que escriba se guarda.',
    pending: 'Podrá presentar reportes aquí cuando se apruebe su solicitud.',
    revoked: 'Se revocó su vínculo con el permiso.',
    unconfirmed: 'Sin confirmar',
  },
  otherChannel: {
    button: 'Escribir a la autoridad',
    cannotFile: '¿No puede reportar aquí a tiempo?',
    filedNothing: 'La aplicación no ha presentado nada.',
    intro: 'Reporto una alteración del orden conforme a 16 TAC §35.1.',
    outcomes: {
      copied:
        'Usted tiene que enviar el correo a {{channel}}. El reporte está copiado: péguelo primero en el correo.',
      inMail:
        'Usted tiene que enviar el correo a {{channel}}. Si no se abrió su aplicación de correo, comparta o copie el texto.',
      notCopied:
        'Usted tiene que enviar el correo a {{channel}}. Copie el reporte de abajo y péguelo primero en el correo.',
    },
    pasteHere: '(Pegue aquí el reporte de la aplicación antes de enviar esto.)',
    shareText: 'Compartir o copiar el texto',
    text: 'Si no puede presentarlo aquí a tiempo, reporte a {{channel}}.',
    textLabel: 'Texto del correo',
    writtenIn: 'Escrito en la aplicación Liquor Search ({{appAddress}}).',
  },
  outcomes: {
    action_taken: 'La autoridad tomó medidas.',
    duplicate: 'Este incidente ya se había reportado.',
    no_violation_found: 'La autoridad no encontró ninguna infracción.',
    not_enough_information: 'El reporte no tenía suficiente información.',
    referred: 'Se turnó a otra dependencia.',
  },
  receipt: {
    failed: {
      text: 'El reporte está presentado. Ábralo para reenviar el correo, o para compartirlo o imprimirlo como comprobante.',
      title: 'Enviado, pero falló el correo a {{email}}',
    },
    pending: {
      text: 'El reporte está presentado. El correo aún no sale.',
      title: 'Enviado; la confirmación a {{email}} está pendiente',
    },
    sent: {
      text: 'Guarde ese correo como comprobante.',
      title: 'Enviado; la confirmación se mandó a {{email}}',
    },
  },
  record: {
    authorized:
      'Este es el registro de un reporte autorizado de incidente conforme a 16 TAC §35.1.',
    entered:
      'La autoridad registró este reporte, que le llegó por fuera de la aplicación.',
    failed: 'No se pudo abrir el reporte',
    name: 'Reporte de alteración del orden',
    open: 'Abrir el reporte',
    print: 'Imprimir',
    status: 'Estado',
  },
  roles: {
    employee: 'Empleado autorizado',
    holder: 'Titular del permiso',
  },
  sections: {
    filer: 'Quién reporta',
    incident: 'Incidente',
    premises: 'Local',
    receipt: 'Presentación',
  },
  whatToReport: {
    cases: {
      called: 'Se llamó a la policía o a los paramédicos.',
      gun: 'Alguien disparó un arma de fuego.',
      hurt: 'Alguien resultó herido o fue amenazado con un arma.',
      property: 'Se destruyeron bienes y se reportó a la policía.',
    },
    rule: 'Esto es un resumen. Lo que vale es la regla misma (16 TAC §35.1).',
    title: '¿Qué se debe reportar?',
  },
};
