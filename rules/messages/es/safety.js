export default {
  calendar: 'Calendario',
  call: 'Llamar al {{number}}',
  callsShow: 'Las llamadas quedan en el historial del teléfono.',
  cannotHide: {
    content:
      'Lo que escriba o fotografíe. Un detalle que solo usted conoce puede revelar quién es, y la ley de registros públicos puede obligar a la agencia a entregar una copia.',
    device:
      'La aplicación en este teléfono, el sitio en el historial del navegador, sus llamadas y mensajes, y las fotos de su galería.',
    network:
      'Que usó este servicio. Lo puede ver quien maneja el Wi-Fi o paga el teléfono.',
    timing:
      'El momento en que lo envía: un revisor de turno puede ver llegar un reporte. Después, un reporte anónimo solo muestra la hora, sin minutos.',
    title: 'Lo que no puede ocultar',
    watching:
      'Lo que haga en el teléfono, si alguien le instaló un programa espía.',
  },
  emergency: 'En una emergencia, llame al 911',
  exit: 'Salir',
  hides: {
    exit: 'Salir, arriba del formulario, cambia al instante a un calendario. Para regresar, toque la casita de arriba.',
    identity:
      'Un reporte anónimo no lleva nombre ni cuenta, y su dirección de red no se guarda.',
    keepNothing:
      'Con “No guardar nada en este teléfono”, no se guarda un borrador, y el reporte se borra de aquí cuando se envía y usted ve su código.',
    photos: 'A las fotos se les quitan la ubicación y los datos de la cámara.',
    publicity:
      'La aplicación nunca muestra su reporte al público ni al negocio.',
    title: 'Lo que la aplicación oculta',
  },
  home: 'Inicio',
  hotline: 'Línea Nacional contra la Trata de Personas',
  hotlineText: 'Gratis y confidencial, a cualquier hora.',
  keepNothing: {
    isOn: '“No guardar nada en este teléfono” está activado: no se guarda un borrador.',
    label: 'No guardar nada en este teléfono',
    offHint:
      'Actívelo si otra persona podría ver este teléfono. Si no, su borrador se guarda aquí y el reporte aparece en Mis reportes.',
    onHint:
      'No se guarda un borrador, y al salir de este formulario todo se borra. Cuando se envíe el reporte verá su código una sola vez, así que tenga con qué anotarlo. Su teclado aún podría aprender las palabras que escribe.',
    unsavedHint: 'Actívelo si otra persona podría ver este teléfono.',
  },
  leave: {
    code: {
      text: 'Este dispositivo los olvidará, y nadie puede recuperarlos por usted.',
      title: '¿Ya anotó el código y la clave?',
      yes: 'Salir y olvidar',
    },
    draft: {
      text: '“No guardar nada en este teléfono” está activado, así que lo que escribió no está guardado.',
      title: '¿Salir y borrar lo que escribió?',
      yes: 'Salir y borrar',
    },
    no: 'Quedarme',
  },
  noDialer:
    'No se abrió ninguna aplicación de teléfono. Marque el número usted.',
  safer: {
    device:
      'Si alguien podría revisar este teléfono, use un dispositivo fuera de su alcance: una computadora de la biblioteca, o el teléfono de alguien de confianza.',
    title: 'Una forma más segura',
    window:
      'Use una ventana privada del navegador, no use el Wi-Fi del negocio y cierre la ventana cuando tenga su código.',
  },
  text: 'Mandar texto al {{number}}',
  textsShow: 'Las llamadas y los textos quedan en el historial del teléfono.',
  unsaved: {
    blocked: {
      text: 'Bloquea los datos de sitios, así que los borradores, los reportes en espera y los códigos solo duran hasta que cierre o recargue esta página.',
      title: 'Este navegador no guardará nada',
    },
    full: {
      text: 'Se perderá si se cierra la aplicación. Libere espacio en este dispositivo.',
      title: 'Su borrador no está guardado',
    },
  },
};
