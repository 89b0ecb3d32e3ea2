// Cuts the Material icon font down to the icons that the source names, for the
// browser. A name must stand in the source as a whole string.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-icons';
const codePoints = require(`${ICONS}/glyphmaps/MaterialIcons.json`);
const font = readFileSync(require.resolve(`${ICONS}/fonts/MaterialIcons.ttf`));
const inApp = (...parts) => path.join(import.meta.dirname, '..', ...parts);

const strings = ['src', 'desk'].flatMap((folder) =>
  readdirSync(inApp(folder), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap(
      (file) =>
        readFileSync(inApp(folder, file), 'utf8').match(
          /(?<=['"])[\w-]+(?=['"])/g,
        ) ?? [],
    ),
);
const characters = Object.fromEntries(
  strings
    .filter((name) => Object.hasOwn(codePoints, name))
    .sort()
    .map((name) => [name, String.fromCodePoint(codePoints[name])]),
);

mkdirSync(inApp('web/icons'), { recursive: true });
writeFileSync(inApp('web/icons/characters.json'), JSON.stringify(characters));
writeFileSync(
  inApp('web/icons/icons.woff2'),
  await subsetFont(font, Object.values(characters).join(''), {
    noLayoutClosure: true,
    targetFormat: 'woff2',
  }),
);
