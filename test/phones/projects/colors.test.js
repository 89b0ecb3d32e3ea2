import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const read = (file) => readFileSync(`app/${file}`, 'utf8');
const palette = JSON.parse(read('src/palette.json'));

// A color that Android cannot find crashes the view that asks for it.
['values', 'values-night'].forEach((folder, appearance) => {
  test(`Android's ${folder} has the palette's colors`, () => {
    const xml = read(`android/app/src/main/res/${folder}/colors.xml`);
    const found = [...xml.matchAll(/name="(\w+)">#(\w\w)??(\w{6})</g)].map(
      ([, name, opacity = '', color]) => [name, `#${color}${opacity}`],
    );
    assert.deepEqual(
      found,
      Object.entries(palette).map(([name, pair]) => [name, pair[appearance]]),
    );
  });
});

test("iOS's launch screen has the palette's bar", () => {
  const { colors } = JSON.parse(
    read('ios/LiquorSearch/Images.xcassets/bar.colorset/Contents.json'),
  );
  const found = colors.map(({ color: { components: c } }) =>
    `#${c.red}${c.green}${c.blue}`.replaceAll('0x', ''),
  );
  assert.deepEqual(found, palette.bar);
});
