export default {
  errors: {
    emptyAddendum:
      'Escriba lo que quiere agregar, o el número de caso de la policía.',
    injuries: 'Indique si alguien resultó herido.',
    locationOnPremises: 'Indique en qué parte del local ocurrió.',
    policeCalled: 'Indique si se llamó a la policía.',
    policeCaseNo: 'Escriba el número de caso de la policía, o “aún no lo dan”.',
    serious: 'Elija Sí o No. El plazo depende de eso.',
  },
};
