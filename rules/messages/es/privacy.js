export default {
  contact: 'Preguntas sobre sus datos o este aviso: {{contact}}',
  kept: {
    accounts:
      'Una cuenta: su correo electrónico, nombre, idioma y permisos vinculados. No necesita una para buscar ni para reportar una infracción.',
    breachReports:
      'Un reporte de alteración del orden: sus respuestas y anexos, y quién lo presentó.',
    complaints:
      'Un reporte de infracción: lo que escribe, sus fotos, una ubicación solo si decide enviarla y la hora en que llegó. Si no es anónimo, también su nombre, cómo contactarle, su idioma y la hora exacta.',
    encrypted:
      'Lo que escribe, quién es y sus fotos se guardan cifrados, así que una copia de la base de datos no los muestra. Quien controla el servidor en marcha sí puede leerlos.',
    searches:
      'No guarda sus búsquedas, su dirección de red ni la ubicación que usa para encontrar negocios cercanos.',
    title: 'Lo que guarda el servidor',
  },
  link: 'Aviso de privacidad',
  runBy: 'Este servicio lo opera {{agencyName}}.',
  title: 'Aviso de privacidad de Liquor Search',
  trialContact: 'consulte a quien opera esta prueba.',
  use: {
    deleting:
      'Una cuenta se conserva hasta que usted la elimina, en Configuración. Los reportes de alteración del orden que presentó son registros de la agencia y se quedan.',
    erasing:
      'Los reportes se conservan hasta que la agencia los borra, lo que puede hacer una vez cerrados. De un reporte borrado quedan su código, categoría, condado, fechas y resultado.',
    maps: 'En un teléfono, Apple o Google dibuja el mapa y sabe qué zona aparece en la pantalla.',
    nobodyElse:
      'La aplicación no tiene publicidad, estadísticas de uso ni rastreo.',
    readers:
      'Los revisores de la agencia y su sistema de casos leen los reportes. Los titulares de un permiso ven sus reportes de alteración del orden, pero nunca un reporte de infracción. La agencia puede dar una copia de un reporte a otra agencia, o a quien la pida según la ley de registros públicos.',
    title: 'Quién lo ve y por cuánto tiempo',
  },
};
