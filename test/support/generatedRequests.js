import fc from 'fast-check';

// What breaks parsers, databases, headers and templates.
const AWKWARD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '%00',
    '\\',
    '../..',
    '-1',
    '1e999',
  ],
  ...["'; drop table complaints; --", '<b>"&', 'a\r\nBcc: b@example.com'],
  ...['__proto__', 'constructor', 'null', 'NaN', '’', '🍺', 'İß', '\u202e'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:60+23:59', 'x'.repeat(3000)],
];

const anyText = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.string({ unit: 'binary' }),
);

// What code that expects a string may call on it, and a list that holds one.
const NOT_TEXT = [
  { length: 9, normalize: 1, replace: 1, toLowerCase: 1, toString: 1, trim: 1 },
  { trim: 1 },
  ['text'],
];

const anything = fc.oneof(
  anyText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(2 ** 31, 2 ** 63, -0.5, [], ...NOT_TEXT),
);

/** Values that a JSON Schema allows, as far as its keywords say. */
function fitting(schema) {
  const { format, maximum: max = 1e6, minimum: min = 0 } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'email') return fc.emailAddress();
  if (format === 'binary') return fc.uint8Array();
  switch ([schema.type].flat()[0]) {
    case 'array':
      return fc.array(fitting(schema.items), { maxLength: schema.maxItems });
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ max, min });
    case 'number':
      return fc.double({ max, min, noNaN: true });
    default:
      return anyText;
  }
}

/** Mostly sound values, so that one wrong field at a time gets deep inside. */
function fields({ properties = {}, required = [] }, known) {
  const entries = Object.entries(properties).map(([name, schema]) => {
    const sound = known[name]
      ? fc.constantFrom(...known[name])
      : fitting(schema);
    const count = Object.keys(properties).length;
    const isUsual = required.includes(name) || known[name];
    const value = fc.oneof(
      { arbitrary: sound, weight: isUsual ? 4 * count : 2 },
      { arbitrary: fc.constant(undefined), weight: isUsual ? 1 : 4 * count },
      fitting(schema),
      anything,
    );
    return [name, value];
  });
  return fc.record(Object.fromEntries(entries));
}

function parametersIn(place, { parameters = [] }) {
  const here = parameters.filter((parameter) => parameter.in === place);
  return {
    properties: Object.fromEntries(here.map((p) => [p.name, p.schema])),
    required: here.filter((p) => p.required).map((p) => p.name),
  };
}

const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** One `[name, value]` for each defined value, and for each item of an array. */
const pairsOf = (values) =>
  Object.entries(values).flatMap(([name, value]) =>
    (Array.isArray(value) ? value : [value])
      .filter((item) => item !== undefined)
      .map((item) => [
        name,
        item instanceof Uint8Array ? new Blob([item]) : asText(item),
      ]),
  );

function encodeBody(type, values) {
  if (type === 'application/json') return { json: values };
  const body = new FormData();
  for (const pair of pairsOf(values)) body.append(...pair);
  return { body };
}

/**
 * An arbitrary of `{ path, options }` for `call`, from one operation of an
 * OpenAPI description. `known` lists, by name, values that the server accepts.
 */
export function requestsFor({ method, operation, template }, known) {
  const [[type, content] = []] = Object.entries(
    operation.requestBody?.content ?? {},
  );
  const body = fields(content?.schema ?? {}, known);
  const parameters = (place) => fields(parametersIn(place, operation), known);
  return fc
    .record({
      body:
        type === 'application/json'
          ? fc.oneof({ arbitrary: body, weight: 12 }, anything)
          : body,
      header: parameters('header'),
      path: parameters('path'),
      query: parameters('query'),
    })
    .map((parts) => ({
      options: {
        ...(type && encodeBody(type, parts.body)),
        headers: Object.fromEntries(
          pairsOf(parts.header).map(([name, text]) => [name, encodeURI(text)]),
        ),
        method: method.toUpperCase(),
      },
      path: `${template.replace(/{(\w+)}/g, (whole, name) =>
        encodeURIComponent(asText(parts.path[name] ?? '')),
      )}?${new URLSearchParams(pairsOf(parts.query))}`,
    }));
}

/** The request once for each field of its JSON body and each object that can stand there. */
export function withObjectsForFields({ options, path }, { operation }) {
  const { schema } = operation.requestBody?.content['application/json'] ?? {};
  return Object.keys(schema?.properties ?? {}).flatMap((name) =>
    NOT_TEXT.map((value) => ({
      options: { ...options, json: { ...options.json, [name]: value } },
      path,
    })),
  );
}
