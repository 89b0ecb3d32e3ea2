export default {
  breach: 'Para titulares de permisos y sus empleados',
  complaint: 'Cuente lo que vio, de forma anónima si lo desea',
  drinking: {
    text: 'Conozca su límite, regrese a casa con un conductor sobrio y nunca compre alcohol para menores de 21 años.',
    title: 'Por favor, beba con responsabilidad',
  },
  myReports: 'Mis reportes',
  name: 'Liquor Search',
  notStarted: 'No se pudo iniciar',
  promise: 'Consulte quién tiene la licencia y reporte lo que vea.',
  search:
    'Cualquier negocio con licencia para vender, servir o producir alcohol',
  title: 'Negocios de alcohol en Texas',
  trial:
    'Esto es una prueba: los reportes hechos aquí no llegan a ninguna autoridad. Para reportar de verdad, llame a la Comisión de Bebidas Alcohólicas de Texas.',
  unconfirmed:
    'La aplicación todavía no se conecta con su servidor, así que no puede confirmar que los reportes lleguen a una autoridad. También puede llamar a la Comisión de Bebidas Alcohólicas de Texas.',
  unreadable:
    'La aplicación no pudo leer lo que guarda en este dispositivo. No se borró nada.',
};
