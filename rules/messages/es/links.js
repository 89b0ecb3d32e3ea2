export default {
  askForLongCode:
    'Se probaron demasiados códigos incorrectos para este permiso. Pídale al titular el código largo que le enviamos por correo.',
  letter: {
    expired:
      'El código de la carta venció o tuvo demasiados intentos incorrectos. Pida una carta nueva.',
  },
  linkedBeforeYou:
    'Solo puede quitar a un titular que se vinculó después de usted.',
  noAuthCode:
    'Escriba el código de 6 caracteres que le dio el titular del permiso.',
  noLetterCode: 'Escriba el código que viene en la carta.',
  noLetterYet:
    'Ese código es incorrecto: todavía no se ha enviado una carta para esta solicitud.',
  noRole: 'Elija titular del permiso o empleado.',
  notPending: 'Esta solicitud ya se resolvió.',
  oneByOne:
    'Este vínculo solo vale para su propio permiso. Pida cada uno de los demás por separado.',
  revokedFor: {
    changed_hands:
      'El registro estatal de licencias indica que el permiso tiene un nuevo dueño. Si sigue siendo suyo, vincúlelo de nuevo.',
    code_known:
      'Usted entró con un código que conocía alguien que ya no está vinculado como titular. Pídale el código nuevo al titular y vincúlese de nuevo.',
    new_code:
      'El titular cambió el código, lo que desvincula a todos los empleados. Pida el código nuevo y vincúlese otra vez.',
    proof_revoked: 'Este vínculo dependía de otro que un revisor revocó.',
    refused:
      'Se rechazó su solicitud para vincularse como titular. Si trabaja ahí, pídale al titular el código para empleados.',
    removed: 'Un titular del permiso quitó su cuenta.',
    reviewer: 'Un revisor revocó este vínculo.',
  },
};
