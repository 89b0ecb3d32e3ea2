export default {
  account: 'Cuenta',
  approved: {
    heading: 'Se aprobó su solicitud',
    text: 'Su cuenta ya está vinculada como titular. Puede presentar reportes de alteración del orden en la aplicación y ver el código para sus empleados en Mis permisos.',
  },
  codeReplaced: {
    heading: 'Cambió el código para empleados',
    text: 'El código anterior ya no sirve: se desvinculó a alguien que lo conocía, u otro titular lo cambió. El nuevo está en Mis permisos, en la aplicación.',
  },
  employeeLinked: {
    heading: 'Se vinculó un empleado',
    text: 'Esta cuenta escribió su código y ya puede presentar reportes de alteración del orden. Si no trabaja para usted, quítela en Mis permisos, en la aplicación.',
  },
  guessing: {
    heading: 'Alguien intenta adivinar su código para empleados',
    keep: 'Sirve hasta que se cambie el código de 6 caracteres, así que guarde este correo.',
    longCode: 'Un empleado nuevo puede escribir este código largo',
    text: 'Se probaron tantos códigos incorrectos para este permiso que su código de 6 caracteres queda en pausa hasta por un día. Los empleados ya vinculados siguen vinculados.',
  },
  holderAsked: {
    heading: 'Alguien pide ser titular del permiso',
    text: 'Esta cuenta todavía no tiene acceso como titular. Apruébela o recházela en Mis permisos, en la aplicación. Un titular puede leer todos los reportes de alteración del orden, dar acceso a empleados y vincular sus otros permisos.',
  },
  holderLinked: {
    heading: 'Se vinculó otro titular del permiso',
    ifNot:
      'Si no actúa en su nombre, quítela en Mis permisos, en la aplicación, o escriba de inmediato a {{breachChannel}}.',
    text: 'Esta cuenta ya puede presentar y leer reportes de alteración del orden, y dar acceso a empleados.',
  },
  letter: {
    appAddress:
      'La aplicación también se abre en un navegador, en {{appAddress}}',
    asked:
      'Alguien pidió actuar como titular del permiso {{number}} ({{business}}). Podría presentar y leer sus reportes de alteración del orden, permitir que los empleados los presenten y hacer lo mismo con sus otros permisos.',
    ifNot:
      'Si no conoce ese correo, no le dé el código a nadie y avise a {{breachChannel}}. Sin el código no tendrá acceso.',
    ifYours:
      'Si ese correo electrónico es suyo, escriba este código en la aplicación Liquor Search, en Configuración, “Mis permisos”. Si es de alguien que actúa en su nombre, dele el código:',
    until: 'Solo sirve para esa cuenta, hasta el {{time}}.',
  },
  more_one: 'Y uno más. Vea Mis permisos en la aplicación.',
  more_other: 'Y {{count, number}} más. Vea Mis permisos en la aplicación.',
  noName: 'No dio ninguno',
  otherChannel:
    'Si es un error, o si mientras tanto debe reportar una alteración del orden, escriba a {{breachChannel}}.',
  permits_one: 'Permiso',
  permits_other: 'Permisos',
  refused: 'Se rechazó su solicitud',
  suspended: {
    heading: 'Permiso suspendido',
    text: 'El registro estatal de licencias ahora muestra como suspendido cada permiso de abajo. Mientras un permiso no vuelva a estar activo, no podrá presentar sus reportes de alteración del orden en la aplicación.',
  },
  typedName: 'Nombre, tal como lo escribió',
  unlinked: 'Su cuenta ya no está vinculada',
};
