export default {
  actions: {
    add: 'Agregar detalles o fotos',
    answer: 'Responder',
    continue: 'Seguir con lo que estaba agregando',
  },
  addingReopens:
    'El reporte está cerrado, pero se avisa a los revisores de todo lo que usted agregue.',
  addition: {
    hint: 'Por su seguridad, no podrá volver a leerlo después de enviarlo.',
    label: '¿Qué quiere agregar?',
    send: 'Enviar',
    title: 'Agregar al reporte',
  },
  additionUnsent: 'Falta enviar lo que agregó',
  byCode: {
    intro:
      'Siga un reporte que no está en Mis reportes, como uno que presentó en otro dispositivo.',
    keepNothingHint:
      'Este dispositivo olvida el reporte cuando usted sale de su página.',
    keyHint:
      'Opcional. Con el código verá el estado; con la clave también puede leer mensajes y responder.',
    open: 'Agregar un reporte con su código',
    submit: 'Buscar el reporte',
    title: 'Agregar un reporte',
    unknownCode:
      'Ningún reporte de infracción tiene ese código. Revise cada letra y número.',
    wrongKey: 'Esa clave no es la de este código. Revise cada letra y número.',
  },
  enterKey: 'Escribir la clave',
  fromAgency: 'La agencia · {{when}}',
  fromYou: 'Usted · {{when}}',
  key: 'Clave de seguimiento',
  meanings: {
    closed: 'La agencia terminó con este reporte.',
    received:
      'Un revisor ya lo vio. Ahora la agencia decidirá cómo investigarlo.',
    submitted:
      'Su reporte llegó. Falta que un revisor lo marque como recibido.',
    under_review:
      'La agencia lo está investigando y puede hacerle una pregunta aquí. Cuando se cierre, aquí verá el resultado.',
  },
  messages: 'Mensajes',
  messagesOffline:
    'Los mensajes no se guardan en este dispositivo, así que necesita conexión para leerlos.',
  newMessage: 'Mensaje nuevo',
  noMessages:
    'Todavía no hay mensajes. Si la agencia tiene una pregunta, la hará aquí, así que vuelva a revisar. La agencia no se entera de cuándo entra usted.',
  notSaved:
    'No se pudo guardar en el dispositivo. Libere espacio y vuelva a intentarlo.',
  notYet: '{{step}} (todavía no)',
  obstacles: {
    erased:
      'Este reporte se cerró, y después la agencia lo borró junto con sus mensajes. Para contar algo más, presente un reporte nuevo.',
    keyNeverMade:
      'Este reporte se presentó antes de que hubiera mensajes, así que solo se ve su estado.',
    keyNotGiven:
      'Con el código verá únicamente el estado. Para leer mensajes y responder necesita la clave de seguimiento.',
    wrongKey:
      'La clave de este dispositivo no abre los mensajes de este reporte.',
  },
  outcomes: {
    action_taken: 'La agencia tomó medidas.',
    duplicate:
      'Esto ya se había reportado y se atiende con el reporte anterior.',
    no_violation_found:
      'La agencia lo investigó y no encontró ninguna infracción.',
    not_enough_information:
      'No hubo suficiente información para actuar. Si sabe algo más, puede agregarlo.',
    referred: 'Se pasó a otra agencia.',
  },
  progress: 'Avance',
  showKey: 'Mostrar la clave de seguimiento',
  shownOnce: {
    text: 'Al salir de esta pantalla, este dispositivo olvida el reporte, su código y su clave.',
    title: 'Esto se muestra una sola vez',
  },
  whyWriteBoth:
    'Anote el código y la clave en un lugar seguro. Con los dos puede leer los mensajes de la agencia y responder desde cualquier dispositivo. Nadie puede recuperarlos por usted.',
  whyWriteCode: 'Anote el código: muestra el estado en cualquier dispositivo.',
  youAdded: 'Usted agregó algo a este reporte.',
};
