export default {
  causes: {
    canvas_blocked:
      'Los ajustes de privacidad de este navegador no le permiten reducir fotos. Elija un JPEG de hasta {{megabytes}} MB, o permita que este sitio use los datos de imagen de canvas e intente de nuevo.',
    denied:
      'La cámara está desactivada para esta aplicación. Actívela en los ajustes del teléfono, o elija una foto.',
    needs_jpeg:
      'Este navegador no puede preparar esa foto HEIC. Guárdela como JPEG, o tómele una captura de pantalla, y elija esa.',
    no_camera: 'No hay una cámara disponible. Elija una foto.',
    no_space:
      'Este dispositivo no tiene espacio. Libere espacio e intente de nuevo.',
    too_many: 'Caben {{max}} fotos. Quite una para agregar otra.',
    unusable:
      '{{file}} no se pudo leer como foto y quizá se dañó. Pruebe con otra foto.',
    video:
      'No se puede adjuntar un video. Consérvelo y menciónelo en su reporte.',
  },
  choose: 'Elegir foto',
  damaged: 'La foto {{number}} está dañada o incompleta. Quítela.',
  deletedAtLaunch:
    'El teléfono cerró la aplicación mientras la cámara estaba abierta, así que esa foto se borró.',
  hint: 'Hasta {{max}}. A cada una se le quitan la ubicación y los datos de la cámara.',
  leftOut_one: 'No se agregó 1 foto',
  leftOut_other: 'No se agregaron {{count}} fotos',
  noPreview: 'Sin vista previa',
  numbered: 'Foto {{number}}',
  openSettings: 'Abrir ajustes',
  remove: 'Quitar la foto {{number}}',
  reopened: {
    with: 'La aplicación se cerró mientras agregaba una foto. Su reporte está aquí, con esa foto.',
    without:
      'La aplicación se cerró mientras agregaba una foto. Su reporte está aquí, pero vuelva a agregar esa foto.',
  },
  take: 'Tomar foto',
  theFile: 'El archivo',
  tooManyPixels: 'Una foto no puede tener más de {{max}} megapíxeles.',
  wrongType: 'Cada foto debe ser una imagen JPEG o HEIC.',
};
