export default {
  breachDeadline:
    'Reporte lo antes posible: dentro de 5 días calendario, o dentro de 24 horas si hubo disparos, apuñalamiento, homicidio o lesiones corporales graves (16 TAC §35.1).',
  businessTypes: {
    bar: 'Bar',
    brewery: 'Cervecería',
    convenience_store: 'Tienda de conveniencia',
    distillery: 'Destilería',
    distributor: 'Distribuidor',
    grocery: 'Supermercado',
    liquor_store: 'Licorería',
    other: 'Otro',
    restaurant: 'Restaurante',
    sports_venue: 'Estadio o arena',
    winery: 'Vinícola',
  },
  categories: {
    drugs: 'Drogas ilegales',
    fight: 'Pelea o violencia',
    gambling: 'Apuestas',
    human_trafficking: 'Trata de personas',
    minor_served: 'Alcohol servido a un menor',
    other: 'Otra cosa',
    over_service: 'Servir a una persona ebria',
    prostitution: 'Prostitución',
  },
  permitStatuses: {
    active: 'Activo',
    cancelled: 'Cancelado',
    expired: 'Vencido',
    suspended: 'Suspendido',
  },
  reportStatuses: {
    closed: 'Cerrado',
    failed: 'No enviado',
    queued: 'En espera',
    received: 'Recibido',
    submitted: 'Enviado',
    under_review: 'En revisión',
  },
  trialNotice:
    'Esto es una prueba: los reportes hechos aquí no llegan a ninguna autoridad. Para reportar de verdad, llame a la Comisión de Bebidas Alcohólicas de Texas al {{phone}}.',
  trialSubject: '[Prueba] {{subject}}',
};
