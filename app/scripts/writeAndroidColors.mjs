// Writes the palette as Android's color resources, for day and for night.
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const palette = createRequire(import.meta.url)('../src/palette.json');

const RESOURCES = path.join(import.meta.dirname, '../android/app/src/main/res');

// Android puts the opacity first.
const spelled = (hex) => `#${hex.slice(7)}${hex.slice(1, 7)}`;

['values', 'values-night'].forEach((folder, appearance) => {
  const colors = Object.entries(palette).map(
    ([name, pair]) =>
      `    <color name="${name}">${spelled(pair[appearance])}</color>\n`,
  );
  mkdirSync(path.join(RESOURCES, folder), { recursive: true });
  writeFileSync(
    path.join(RESOURCES, folder, 'colors.xml'),
    `<!-- Made from src/palette.json by scripts/writeAndroidColors.mjs -->\n<resources>\n${colors.join('')}</resources>\n`,
  );
});
