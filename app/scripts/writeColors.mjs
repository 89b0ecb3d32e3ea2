// Writes the palette, for day and for night, where the native projects read it:
// all of it for Android, and the launch screen's color for iOS.
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const palette = createRequire(import.meta.url)('../src/palette.json');

// Android puts the opacity first.
const spelled = (hex) => `#${hex.slice(7)}${hex.slice(1, 7)}`;

function androidColors(appearance) {
  const colors = Object.entries(palette).map(
    ([name, pair]) =>
      `    <color name="${name}">${spelled(pair[appearance])}</color>\n`,
  );
  return `<!-- Made from src/palette.json by scripts/writeColors.mjs -->\n<resources>\n${colors.join('')}</resources>\n`;
}

function iosColor(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((byte) => `0x${byte}`);
  const components = { alpha: '1.000', blue, green, red };
  return { color: { 'color-space': 'srgb', components }, idiom: 'universal' };
}

function iosColorSet([light, dark]) {
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  const colors = [iosColor(light), { appearances, ...iosColor(dark) }];
  return `${JSON.stringify({ colors, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

const files = {
  'android/app/src/main/res/values/colors.xml': androidColors(0),
  'android/app/src/main/res/values-night/colors.xml': androidColors(1),
  'ios/LiquorSearch/Images.xcassets/bar.colorset/Contents.json': iosColorSet(
    palette.bar,
  ),
};

for (const [name, content] of Object.entries(files)) {
  const file = new URL(`../${name}`, import.meta.url);
  mkdirSync(new URL('.', file), { recursive: true });
  writeFileSync(file, content);
}
