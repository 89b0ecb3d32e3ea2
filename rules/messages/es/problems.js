export default {
  changed_meanwhile:
    'Otra persona lo cambió mientras tanto. Revíselo de nuevo.',
  daily_limit: 'Se alcanzó el límite diario de reportes.',
  holder_required: 'Solo un titular vinculado al permiso puede hacer esto.',
  id_reused: 'Ya se presentó una versión anterior de este reporte.',
  internal_error: 'Algo falló en el servidor.',
  invalid_input: 'Hay que corregir algo de lo que escribió.',
  link_required: 'Su cuenta no está vinculada a este permiso.',
  link_state_conflict: 'El estado del vínculo no permite hacer esto.',
  mail_unavailable:
    'No se pudo enviar el correo. Vuelva a intentarlo en un momento.',
  newer_database:
    'Este servidor es más antiguo que su base de datos y debe actualizarse. Intente de nuevo en un momento.',
  no_mailing_address:
    'El registro de licencias no tiene una dirección postal para este permiso.',
  no_room_for_photos:
    'El servidor no tiene espacio para fotos por ahora. Envíe esto sin ellas y agréguelas después.',
  not_found: 'No se encontró.',
  outside_counties:
    'Este reporte no es de sus condados ni está asignado a usted.',
  permit_not_active: 'Permiso no activo',
  permit_not_found: 'Ningún permiso tiene ese número.',
  read_only_token: 'Este token solo permite leer.',
  report_erased: 'Este reporte se cerró y ya se borró.',
  report_state_conflict: 'El estado del reporte no permite hacer esto.',
  reviewer_required: 'Solo un revisor puede hacer esto.',
  second_factor_exists: 'Esta cuenta ya tiene una aplicación de autenticación.',
  second_factor_required:
    'Escriba el código de su aplicación de autenticación para continuar.',
  sign_in_required: 'Inicie sesión para continuar.',
  status_moves_forward: 'Un estado solo puede avanzar.',
  supervisor_required: 'Solo un supervisor puede hacer esto.',
  too_many_additions: 'Por ahora no se puede agregar más a este reporte.',
  too_many_requests:
    'Demasiadas solicitudes. Vuelva a intentarlo en un momento.',
  unavailable:
    'El servidor no puede recibirlo ahora. Vuelva a intentarlo en un momento.',
  upload_stalled: 'El envío se detuvo antes de terminar. No se guardó nada.',
  waitHours: 'Demasiados intentos. Vuelva a intentarlo en {{count}} horas.',
  waitMinutes_one: 'Demasiados intentos. Vuelva a intentarlo en 1 minuto.',
  waitMinutes_other:
    'Demasiados intentos. Vuelva a intentarlo en {{count}} minutos.',
  wrong_auth_code:
    'Ese código no es correcto. Pídale el código actual al titular del permiso.',
  wrong_letter_code: '$t(problems.wrong_sign_in_code)',
  wrong_second_factor:
    'Ese código es incorrecto o ya se usó. Escriba el siguiente que muestre la aplicación.',
  wrong_sign_in_code: 'Ese código es incorrecto o ya venció.',
};
