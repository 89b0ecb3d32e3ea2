export default {
  aliases: 'También se conoce como',
  approximate: {
    city: 'Aproximado: el mapa muestra el centro de la ciudad.',
    street: 'Aproximado: el marcador está en la cuadra, no en la puerta.',
    zip: 'Aproximado: el mapa muestra la zona, no la puerta.',
  },
  cases: {
    asOf: 'Casos públicos de la autoridad, tal como los publica en inglés, al {{day}}.',
    formerHolder: 'De antes de que el permiso cambiara de titular',
    needConnection: 'La lista de infracciones públicas necesita conexión.',
    neverReports: 'Los reportes del público nunca se muestran aquí.',
    none: 'No hay infracciones públicas registradas.',
    notLoaded:
      'Los registros de infracciones no están cargados en este servidor.',
    title: 'Infracciones públicas',
  },
  county: 'Condado de {{county}}',
  directions: 'Cómo llegar',
  failed: 'No se pudo cargar este negocio',
  gone: {
    text: 'El enlace puede ser viejo o estar mal escrito. Búsquelo por nombre o calle.',
    title: 'Este negocio no está registrado',
  },
  noMapsApp: 'No se abrió ninguna aplicación de mapas. Copie esta dirección:',
  noneOnFile: 'Sin registro',
  owner: 'Dueño',
  partlySaved:
    'Solo una parte de esta página está en este dispositivo. Aun así puede reportar.',
  permits: {
    expiry: 'Vencimiento: {{day}}',
    formerly: 'antes {{number}}',
    notInFile:
      'Este permiso ya no aparece en el archivo de licencias del estado.',
    pastExpiry:
      'Esa fecha ya pasó, pero el estado aún registra este permiso como activo, como ocurre durante una renovación.',
    regulatorSays: 'En palabras de la autoridad: {{words}}',
    showAll: 'Ver los {{count, number}} permisos',
    showFewer: 'Ver menos',
    title: 'Permisos',
  },
  report: 'Reportar',
  saved: 'Estos datos se guardaron el {{when}}.',
  statusWords: {
    active_renewal_pending: 'Activo, con renovación pendiente',
    expired_original_required: 'Vencido, requiere una solicitud nueva',
    surrendered: 'Entregado por su titular',
    temporarily_surrendered: 'Entregado temporalmente por su titular',
  },
  title: 'Negocio',
  unlisted: 'Este negocio ya no aparece en el archivo de licencias del estado.',
};
