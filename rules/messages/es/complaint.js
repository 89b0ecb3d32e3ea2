export default {
  addingPhoto: 'Agregando su foto…',
  alreadySubmitted:
    'Este reporte ya se envió en otra ventana y está en Mis reportes. Si lo envía de nuevo, se presenta un segundo reporte.',
  businessFailed: 'No se pudo cargar ese negocio',
  chooseBusiness: 'Elija un negocio',
  descriptionPlaceholder:
    'Quiénes participaron, qué hicieron y en qué parte del local',
  discard: {
    button: 'Descartar este reporte',
    no: 'Conservarlo',
    text: 'Lo que escribió se borrará de este dispositivo.',
    title: '¿Descartar este reporte?',
    yes: 'Descartar',
  },
  editing: 'Volvió a ser un borrador. Para que llegue, envíelo de nuevo.',
  errors: {
    address: 'Escriba la dirección, o la calle y la ciudad.',
    business: 'Elija un negocio, o escriba su nombre y dirección.',
    category: 'Elija lo que pasó.',
    contact: 'Escriba un correo electrónico o un número de teléfono.',
    placeName: 'Escriba el nombre del lugar.',
  },
  notSaved:
    'El reporte no se pudo guardar en este dispositivo, así que no se envió. Libere espacio y vuelva a enviarlo.',
  place: {
    addressPlaceholder: 'Calle y ciudad',
    change: 'Cambiar',
    find: 'Buscar el negocio',
    findInstead: 'Mejor buscar el negocio',
    name: 'Nombre del lugar',
    type: 'Escribir un lugar',
  },
  position: {
    add: 'Usar mi ubicación',
    added: 'Ubicación agregada',
    addedText: 'Se enviará como el lugar del incidente.',
    hint: 'Opcional. Su ubicación se envía como el lugar del incidente, así que úsela solo mientras esté allí.',
    remove: 'Quitar ubicación',
    skip: 'Omitir ubicación',
    troubles: {
      approximate:
        'Este dispositivo solo dio una ubicación aproximada, así que no se agregó. Active la ubicación precisa, o envíe el reporte sin ella.',
      denied:
        'La ubicación está desactivada para esta aplicación. Puede enviar el reporte sin ella.',
      place_changed: 'Su ubicación se quitó porque cambió el lugar.',
      unavailable:
        'No se pudo encontrar su ubicación. Puede enviar el reporte sin ella.',
    },
    wait: 'Todavía se está buscando su ubicación. Espere u omítala, y vuelva a enviar el reporte.',
  },
  reporter: {
    anonymous: 'Reportar de forma anónima',
    anonymousHint:
      'No se envían su nombre ni su cuenta, pero lo que escriba o fotografíe aún puede revelar quién es usted.',
    mailComes: 'A esta dirección llegarán correos sobre este reporte.',
    namedHint:
      'Dé su nombre y un correo electrónico o un teléfono. Llegan a la agencia, y la aplicación no se los muestra a nadie más.',
    noMail:
      'La aplicación no envía correos sobre este reporte, pero un revisor aún podría escribirle.',
    phone: 'Teléfono',
  },
  steps: {
    category: '¿Qué pasó?',
    description: '¿Qué vio?',
    photos: 'Fotos (opcional)',
    place: '¿Dónde pasó?',
    reporter: 'Sobre usted',
    time: '¿Cuándo?',
  },
  timeNote: 'Indique también los minutos, si los sabe.',
  unfinished: {
    about: 'Es sobre {{place}}. Si empieza un reporte nuevo, ese se borra.',
    no: 'Terminar ese',
    noPlace:
      'Todavía no indica un lugar. Si empieza un reporte nuevo, ese se borra.',
    title: 'Tiene un reporte sin terminar',
    yes: 'Empezar uno nuevo',
  },
};
