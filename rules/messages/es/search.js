export default {
  aboutFeet: 'aprox. {{feet}} pies',
  aboutMiles: 'aprox. {{miles}} mi',
  alsoKnownAs: 'También se conoce como {{names}}',
  area: {
    address: 'Con dirección conocida',
    away: 'A {{distance}}',
    city: 'En algún lugar de {{city}}',
    notice:
      'De estos lugares solo se conoce el código postal, así que el más cercano puede no salir primero. Escriba un nombre o una calle para encontrar el suyo.',
    zip: 'En el código postal {{zip}}',
  },
  box: 'Buscar por nombre, dueño, ciudad o número de permiso',
  boxHint: 'Nombre, ciudad o permiso',
  businesses_one: '{{count, number}} negocio',
  businesses_other: '{{count, number}} negocios',
  cases_one: '{{count, number}} caso público',
  cases_other: '{{count, number}} casos públicos',
  city: {
    choose: 'Elija una ciudad',
    chooseText: 'Toque una sugerencia de arriba, o siga escribiendo.',
    hint: 'Ciudad o código postal',
    label: 'Ciudad',
    why: {
      denied:
        'La ubicación está desactivada para esta aplicación. Escriba una ciudad.',
      unavailable: 'No se pudo encontrar su ubicación. Escriba una ciudad.',
    },
  },
  cityInstead: 'Mejor ver {{city}}',
  clear: 'Borrar la búsqueda',
  close: {
    count_one: '{{count}} resultado parecido',
    count_other: '{{count}} resultados parecidos',
    only: 'Ningún resultado exacto',
    text: 'El letrero muchas veces no dice lo mismo que la licencia. Revise la calle.',
    title: 'Resultados parecidos',
  },
  failed: 'La búsqueda no está disponible',
  hidden: {
    all: {
      lift: 'Quitar los filtros',
      text_one: 'Los filtros juntos ocultan {{count, number}} resultado.',
      text_other: 'Los filtros juntos ocultan {{count, number}} resultados.',
    },
    city: {
      lift: 'Buscar en todo Texas',
      text_one: 'Hay {{count, number}} resultado fuera de {{name}}.',
      text_other: 'Hay {{count, number}} resultados fuera de {{name}}.',
    },
    filter: {
      lift: 'Quitar “{{name}}”',
      text_one: 'El filtro “{{name}}” oculta {{count, number}} resultado.',
      text_other: 'El filtro “{{name}}” oculta {{count, number}} resultados.',
    },
    range: {
      lift: 'Buscar en todo Texas',
      text_one: 'Hay {{count, number}} resultado a más de 25 millas.',
      text_other: 'Hay {{count, number}} resultados a más de 25 millas.',
    },
  },
  inCity: 'en {{city}}',
  inRange: 'a menos de 25 millas',
  lastSearch: 'Su última búsqueda: {{search}}',
  latestCase: 'Más reciente: {{category}}, {{day}}',
  latestFormerCase:
    'Más reciente, de antes del cambio de titular: {{category}}, {{day}}',
  list: 'Lista',
  locating: 'Buscando su ubicación',
  map: 'Mapa',
  miles: '{{miles}} mi',
  namesInstead: 'Mejor buscar nombres',
  nearMe: 'Cerca de mí',
  noAddress: 'Sin dirección registrada',
  none: {
    inRange:
      'Cerca de mí solo busca a menos de 25 millas. Puede reportar un lugar aunque no tenga licencia.',
    text: 'Pruebe con la calle, o quite un filtro. Puede reportar un lugar aunque no tenga licencia.',
    title: 'Ningún negocio con licencia coincide.',
  },
  order: {
    isNewest: 'primero el caso más reciente',
    nearest: 'Ver primero los más cercanos',
    newest: 'Ver primero los más recientes',
    usual: 'Ver el orden normal',
  },
  saved: {
    earlier:
      'Esta búsqueda necesita conexión. Abajo está una anterior ({{search}}), guardada el {{when}}.',
    last: 'Abajo está su última búsqueda ({{search}}), guardada el {{when}}.',
    these: 'Estos resultados se guardaron el {{when}}.',
  },
  searching: 'Buscando…',
  start: {
    text: 'Escriba el nombre del letrero, el dueño, una calle, una ciudad o un número de permiso, o elija un filtro.',
    title: 'Busque un negocio con licencia',
    tooShort: 'Escriba por lo menos {{min}} caracteres.',
  },
  there: {
    again: 'Buscar de nuevo',
    approximate:
      'Este dispositivo solo dio una ubicación aproximada, así que revise la calle.',
    ask: 'Estoy allí ahora',
    choose: 'Estos son los más cercanos. Toque el negocio donde pasó.',
    hint: 'Muestra los negocios más cercanos. Su ubicación no se agrega al reporte.',
    keep: 'Conservar',
    rough:
      'De algunos solo se conoce el código postal, así que puede faltar uno más cercano. Si falta, búsquelo por su nombre o su calle.',
    troubles: {
      denied:
        'La ubicación está desactivada para esta aplicación. Busque el negocio, o escriba un lugar.',
      none: 'No hay ningún negocio activo a menos de 25 millas. Busque el negocio, o escriba un lugar.',
      offline:
        'No se pudieron cargar los negocios más cercanos. Intente de nuevo, o escriba un lugar.',
      unavailable:
        'No se pudo encontrar su ubicación. Intente de nuevo, busque el negocio o escriba un lugar.',
    },
  },
  typeInstead: 'Mejor ver este tipo de negocio',
  unlisted: 'Reportar un lugar que no aparece',
  withCases: 'Con casos públicos',
};
