import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

export const read = (file) => readFileSync(file, 'utf8');

/** Attributes lose their prefixes: `android:name` is `name`. */
export const readXml = (file) =>
  new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    isArray: (name) => ['exclude', 'uses-permission'].includes(name),
    removeNSPrefix: true,
  }).parse(read(file), true);

export const appPackage = JSON.parse(read('app/package.json'));
