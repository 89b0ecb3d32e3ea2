export default {
  all: {
    button_one: 'Vincularlo también',
    button_other: 'Vincular los {{count, number}}',
    done_one: 'Se vinculó 1 permiso más.',
    done_other: 'Se vincularon {{count, number}} permisos más.',
    text_one: '{{owner}} tiene 1 permiso más.',
    text_other: '{{owner}} tiene {{count, number}} permisos más.',
  },
  askForLongCode:
    'Se probaron demasiados códigos incorrectos para este permiso. Pídale al titular el código largo que le enviamos por correo.',
  changedMeanwhile:
    'No se hizo nada: esta lista no estaba al día. Revísela y vuelva a intentarlo si todavía hace falta.',
  claims: {
    approve: 'Aprobar',
    approveWhom: 'Aprobar a {{email}}',
    approved: '{{email}} ya es titular.',
    asks: '“{{name}}” pide ser titular de {{owner}}, permiso {{permitNumber}}.',
    powers:
      '{{email}} podría leer todos los reportes de alteración del orden, dar acceso a empleados y vincular los demás permisos de usted. Para que alguien solo presente reportes, mejor dele el código para empleados.',
    question: '¿Hacer titular a esta cuenta?',
    refuse: 'Rechazar',
    refuseWhom: 'Rechazar a {{email}}',
    refused: 'Se rechazó la solicitud de {{email}}.',
    revokedBefore: 'Ya se le quitó o rechazó antes',
    title: 'Esperan su respuesta',
    yes: 'Hacer titular',
  },
  code: {
    export: 'Exportar códigos (CSV)',
    invitation:
      'Para presentar reportes de alteración del orden de {{name}}, abra Liquor Search y vincule el permiso {{permitNumber}} como empleado, con el código {{authCode}}.',
    label: 'Código de autorización para empleados',
    share: 'Compartir código',
    unknown: 'Se necesita conexión para mostrar el código.',
  },
  employees: 'Empleados',
  empty: {
    text: 'Vincule un permiso para presentar sus reportes de alteración del orden.',
    title: 'No tiene permisos vinculados',
  },
  expires: 'Vence el {{date}}',
  expiring: {
    show: 'Ver cuáles',
    showAll: 'Ver todos los permisos',
    text_one: '1 permiso vence en los próximos {{days}} días.',
    text_other:
      '{{count, number}} permisos vencen en los próximos {{days}} días.',
  },
  expiry: 'Vence: {{date}}',
  find: {
    button: 'Buscar permiso',
    byName: 'O búsquelo por nombre',
    name: 'Nombre del negocio',
    narrow: 'Hay más. Agregue la ciudad o la calle para encontrar el suyo.',
    number: 'Número de permiso',
    numberHint:
      'Tal como aparece en el permiso. También sirve el formato anterior, como MB 123456.',
    pickOne: 'Escriba el número o toque su permiso en la lista de abajo.',
    text: 'Vincule {{email}} a un permiso para presentar sus reportes de alteración del orden.',
    title: '¿Cuál es su permiso?',
  },
  leave: {
    button: {
      linked: 'Desvincular este permiso',
      pending: 'Retirar solicitud',
      revoked: 'Descartar',
    },
    text: {
      employee:
        'Ya no podrá presentar sus reportes. Los que usted presentó se quedan en Mis reportes. Se cambiará el código para empleados y se avisará a los titulares.',
      holder:
        'Ya no podrá presentar reportes de este permiso y solo verá los que usted presentó. Se cambiará el código para empleados y se avisará a los otros titulares, si los hay. Los demás siguen vinculados.',
      pending:
        'El código de cualquier carta que se haya enviado dejará de servir.',
    },
    title: {
      linked: '¿Desvincular este permiso?',
      pending: '¿Retirar su solicitud?',
    },
    yes: {
      linked: 'Desvincular',
      pending: 'Retirar',
    },
  },
  letter: {
    ask: 'Pedir una carta nueva',
    asked:
      'Usted pidió una carta nueva. Cuando un revisor la envíe, solo servirá el código nuevo.',
    code: 'Código de la carta',
    confirm: 'Confirmar código',
    due: 'Para confirmar que usted es el titular, un revisor enviará una carta a la dirección postal del permiso que consta en el registro estatal. Su código sirve durante {{days}} días.',
    expired:
      'El código de la carta venció o tuvo demasiados intentos incorrectos. Pida una carta nueva.',
    issued:
      'El {{date}} se emitió una carta a la dirección postal del permiso que consta en el registro estatal. Su código sirve durante {{days}} días.',
    no_address:
      'El registro estatal no tiene una dirección postal para este permiso, así que no se puede enviar una carta. Un revisor decidirá sobre su solicitud y le avisaremos por correo electrónico.',
    orHolder:
      'Si otro titular de este negocio ya está vinculado, puede aprobar su solicitud de inmediato en Mis permisos.',
  },
  linkedBeforeYou:
    'Solo puede quitar a un titular que se vinculó después de usted.',
  linkedEarlier: 'Se vinculó antes que usted',
  linkedTo: 'Se vinculó a {{name}}.',
  noAuthCode:
    'Escriba el código de 6 caracteres que le dio el titular del permiso.',
  noEmployees:
    'Todavía no hay ninguno. Comparta el código con quienes pueden presentar reportes.',
  noLetterCode: 'Escriba el código que viene en la carta.',
  noLetterYet:
    'Todavía no se ha enviado una carta para esta solicitud, así que aún no hay código.',
  noRole: 'Elija titular del permiso o empleado.',
  notUpdated: 'No se pudieron actualizar sus permisos',
  oneByOne:
    'No puede vincular los demás permisos de una vez. Pida cada uno en “Vincular un permiso”.',
  otherHolders: 'Otros titulares',
  people: {
    count_one: '1 persona',
    count_other: '{{count, number}} personas',
    empty: 'No hay nadie más vinculado',
    emptyText:
      'Dé el código de un permiso a quienes pueden presentar sus reportes. Aparecen aquí cuando se vinculan.',
    morePlaces_one: 'Y 1 permiso más',
    morePlaces_other: 'Y {{count, number}} permisos más',
    none: 'Nadie coincide. Pruebe con menos palabras.',
    placeholder: 'Nombre, correo o local',
    remove: 'Quitar de todos',
    removeWhom: 'Quitar de todos: {{name}}',
    search: 'Buscar personas',
    title: 'Personas',
  },
  permit: 'Permiso {{number}}',
  permitIs: {
    active: 'Permiso activo',
    cancelled: 'Permiso cancelado',
    expired: 'Permiso vencido',
    suspended: 'Permiso suspendido',
  },
  permitTitle: 'Permiso',
  regenerate: {
    button: 'Generar otro',
    done: 'El código es nuevo y todos los empleados quedaron desvinculados.',
    text: 'Todos los empleados quedarán desvinculados de este permiso. Cada uno tendrá que vincularse con el código nuevo antes de presentar un reporte.',
    title: '¿Generar otro código?',
    yes: 'Desvincular a todos',
  },
  remove: {
    done: 'Se quitó a {{name}}, y el código que conocía ya no sirve.',
    label: 'Quitar a {{name}}',
    text: {
      employee:
        'Esta persona perderá el acceso a todos los permisos de este titular. Se cambian los códigos que conocía, para que no pueda volver a entrar; los demás empleados siguen vinculados.',
      everywhere:
        'Esta persona perderá el acceso a todos los permisos de usted. Se cambian los códigos que conocía, para que no pueda volver a entrar; los demás siguen vinculados.',
      holder:
        'Esta persona perderá el acceso a todos los permisos de este negocio, y se cambiarán los códigos que conocía. Los empleados siguen vinculados.',
    },
    title: '¿Quitar a {{name}}?',
    yes: {
      employee: 'Quitar empleado',
      everywhere: 'Quitar de todos los permisos',
      holder: 'Quitar titular',
    },
  },
  revoked:
    'Este vínculo fue revocado. Puede pedir vincular el permiso de nuevo.',
  revokedFor: {
    changed_hands:
      'El registro estatal de licencias indica que el permiso tiene un nuevo dueño. Si sigue siendo suyo, vincúlelo de nuevo.',
    code_known:
      'Un titular anterior conocía el código con el que usted entró. Pídale el código nuevo al titular y vincúlese de nuevo.',
    new_code:
      'El titular cambió el código, lo que desvincula a todos los empleados. Pida el código nuevo y vincúlese otra vez.',
    proof_revoked:
      'Un revisor revocó a uno de los titulares de este negocio. Quienes entraron después de esa persona deben vincularse de nuevo.',
    refused:
      'Se rechazó su solicitud para vincularse como titular. Si trabaja ahí, pídale al titular el código para empleados.',
    removed: 'Un titular del permiso le quitó el acceso.',
    reviewer: 'Un revisor revocó este vínculo.',
  },
  role: {
    code: 'Código de autorización',
    codeHint: 'El titular lo encuentra en Configuración, en Mis permisos.',
    is: {
      employee: '$t(links.roles.employee)',
      holder: 'Titular del permiso',
    },
    label: 'Su función',
    nameHint: 'Aparece en los reportes que usted presente.',
    needs: {
      employee: 'Necesita el código de 6 caracteres del titular',
      holder:
        'Se confirma por el dominio de su correo, por otro titular o por carta',
    },
    notMine: 'Este no es mi permiso',
    owner: 'Dueño',
    submit: 'Vincular este permiso',
  },
  roles: {
    employee: 'Empleado',
    holder: 'Titular',
  },
  rows: {
    count_one: '1 permiso',
    count_other: '{{count, number}} permisos',
    more: 'Mostrar más',
    none: 'Ningún permiso coincide. Pruebe con menos palabras.',
    placeholder: 'Nombre, calle, ciudad o número',
    search: 'Buscar en sus permisos',
  },
  states: {
    linked: 'Vinculado',
    pending: 'Pendiente',
    revoked: 'Revocado',
  },
  title: 'Vincular un permiso',
};
