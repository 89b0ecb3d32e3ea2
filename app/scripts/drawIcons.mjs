// Draws the app's emblem, a bottle under a magnifying glass, in each form that
// the platforms want. Run it after changing the drawing, and commit the result.
import { mkdirSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

const TEAL = '#1e717e';

// On Android's 108-unit icon canvas, whose middle 66 units are always shown.
const SHAPES = [
  {
    color: '#ffffff',
    d: 'M31 50.5a19.5 19.5 0 1 0 39 0a19.5 19.5 0 1 0 -39 0z',
    stroke: 4.5,
  },
  { color: '#ffffff', d: 'M66 66L74.5 74.5', stroke: 7 },
  {
    color: '#efb534',
    d: 'M48.2 36.5h4.6v7c0 2.6 3.7 3.2 3.7 7v10.5a2 2 0 0 1 -2 2h-8a2 2 0 0 1 -2 -2v-10.5c0 -3.8 3.7 -4.4 3.7 -7zM46.5 52.5v5.5h8v-5.5z',
  },
];

const svgPath = ({ color, d, stroke }) =>
  stroke
    ? `<path d="${d}" fill="none" stroke="${color}" stroke-linecap="round" stroke-width="${stroke}"/>`
    : `<path d="${d}" fill="${color}"/>`;

const androidPath = ({ color, d, stroke }) =>
  stroke
    ? `<path android:pathData="${d}" android:strokeColor="${color}" android:strokeLineCap="round" android:strokeWidth="${stroke}" />`
    : `<path android:pathData="${d}" android:fillColor="${color}" />`;

const svg = (viewBox, ground = '') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${ground}${SHAPES.map(svgPath).join('')}</svg>\n`;

const tile = (radius) =>
  svg(
    '18 18 72 72',
    `<rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${TEAL}"/>`,
  );

const raster = (drawing, side) =>
  sharp(Buffer.from(drawing)).resize(side).png();

const vectorDrawable = `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    ${SHAPES.map(androidPath).join('\n    ')}
</vector>
`;

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/LiquorSearch/Images.xcassets';

const files = {
  [`${ANDROID}/drawable/emblem.xml`]: vectorDrawable,
  // Not a color of the palette, which would change at night.
  [`${ANDROID}/values/icon.xml`]: `<resources>\n    <color name="icon_ground">${TEAL}</color>\n</resources>\n`,
  // For Android 7, which has no adaptive icons.
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: await raster(
    tile(14),
    192,
  ).toBuffer(),
  // The App Store refuses an icon with an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: await raster(tile(0), 1024)
    .removeAlpha()
    .toBuffer(),
  [`${IOS}/Emblem.imageset/emblem.png`]: await raster(
    svg('0 0 108 108'),
    648,
  ).toBuffer(),
  'web/favicon.svg': tile(14),
};

for (const [name, content] of Object.entries(files)) {
  const file = new URL(`../${name}`, import.meta.url);
  mkdirSync(new URL('.', file), { recursive: true });
  writeFileSync(file, content);
}
