import babel from '@babel/core';

// What Node and Chromium have, so that no test would notice, and a phone does
// not. Read from the source of Hermes 250829098 and React Native 0.86.

const GLOBALS = [
  'Atomics',
  'Buffer',
  'CompressionStream',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'ReadableStream',
  'SharedArrayBuffer',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'structuredClone',
];

const STATICS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  crypto: ['randomUUID', 'subtle'],
};

const METHODS = [
  'formatRange',
  'getOrInsert',
  'getOrInsertComputed',
  'throwIfAborted',
  'toBase64',
  'toSorted',
];

const ITERATOR_HELPERS = [
  'drop',
  'every',
  'filter',
  'find',
  'flatMap',
  'forEach',
  'map',
  'reduce',
  'some',
  'take',
  'toArray',
];

const deletions = (owner, names) =>
  names.map((name) => `delete ${owner}?.${name};`);

/** A script that takes all of these out of the context that runs it. */
export const removeHermesGaps = [
  ...deletions('globalThis', GLOBALS),
  ...Object.entries(STATICS).flatMap(([owner, names]) =>
    deletions(`globalThis.${owner}`, names),
  ),
  ...['Array', 'Intl.DateTimeFormat', 'Map', 'Uint8Array'].flatMap((type) =>
    deletions(`${type}.prototype`, METHODS),
  ),
  ...deletions('[].values().__proto__.__proto__', ITERATOR_HELPERS),
].join('\n');

/** `map.values()` or `text.matchAll(pattern)`, but not `Object.values(map)`. */
function isIterator({ arguments: args, callee }) {
  const name = callee?.property?.name;
  return (
    name === 'matchAll' ||
    (['entries', 'keys', 'values'].includes(name) && args.length === 0)
  );
}

function memberGap({ node: { computed, object, property }, key, scope }) {
  if (computed) return undefined;
  const { name } = property;
  if (
    Object.hasOwn(STATICS, object.name) &&
    STATICS[object.name].includes(name) &&
    !scope.getBinding(object.name)
  ) {
    return `${object.name}.${name}`;
  }
  if (key !== 'callee') return undefined;
  if (METHODS.includes(name)) return name;
  if (ITERATOR_HELPERS.includes(name) && isIterator(object))
    return `iterator.${name}`;
}

/**
 * Each `{name, line, column}` where a script uses something that Hermes lacks.
 * Syntax and regular expression literals are left to hermesc, which refuses them.
 */
export function findHermesGaps(script) {
  const gaps = [];
  const add = (name, { node }) =>
    name && gaps.push({ ...node.loc.start, name });

  babel.traverse(
    babel.parseSync(script, {
      babelrc: false,
      configFile: false,
      sourceType: 'script',
    }),
    {
      'CallExpression|NewExpression'(path) {
        const { arguments: args, callee } = path.node;
        if (callee.name === 'RegExp' && args[1]?.value?.includes('v'))
          add('RegExp flag v', path);
      },
      'MemberExpression|OptionalMemberExpression': (path) =>
        void add(memberGap(path), path),
      ReferencedIdentifier(path) {
        const { name } = path.node;
        const isProbe = path.parent.operator === 'typeof';
        if (GLOBALS.includes(name) && !isProbe && !path.scope.getBinding(name))
          add(name, path);
      },
    },
  );
  return gaps;
}
