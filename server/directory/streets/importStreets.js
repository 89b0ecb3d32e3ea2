import OperatorError from '../../platform/OperatorError.js';
import { placeAgain } from '../addresses/placeAgain.js';
import { deleteRows, STREETS, writeEdition } from '../editions/editions.js';
import { counted, formatCount } from '../files/RowTally.js';
import { texasCounties } from '../geocoding/counties.js';
import { importedFiles, replacedFiles } from './queries.js';
import { readRanges } from './ranges.js';
import { findZips, openStreetFile } from './streetFile.js';
import { readTiles } from './tiles.js';

const LAYERS = {
  ADDRFEAT: {
    leftOut: 'with no name, line, ZIP or house numbers',
    purpose: 'pins',
    read: readRanges,
    table: 'addressRanges',
  },
  ROADS: {
    leftOut: 'of parking lots, jeep trails and the like',
    purpose: 'the map',
    read: readTiles,
    // A city's tile is a hundred times the size of other rows.
    rowsPerWrite: 200,
    table: 'streetTiles',
  },
};

/** Reads a file to its end before any of it is stored. Gives its `problem`, if any. */
async function readStreets(zip, earlier) {
  try {
    const { key, layer, rows } = await openStreetFile(zip);
    const twin = earlier.find((file) => file.key === key);
    if (twin) return { problem: `It has the same county as ${twin.zip}.` };
    const content = await LAYERS[layer].read(rows);
    if (content.used === 0) return { problem: 'None of its rows can be used.' };
    return { ...content, key, layer };
  } catch (error) {
    return {
      problem:
        error instanceof OperatorError
          ? error.message
          : `It is cut short, damaged or unreadable: ${error.message}`,
    };
  }
}

async function store(draft, { key, layer }, stored) {
  const { rowsPerWrite, table } = LAYERS[layer];
  function* ofFile() {
    for (const row of stored) yield { ...row, file: key };
  }
  await draft.add(table, ofFile(), rowsPerWrite);
  await draft.add('streetFiles', [{ file: key }]);
}

function layerLine(layer, files) {
  const own = files.filter((file) => file.layer === layer);
  if (own.length === 0) return [];
  const sum = (count) => own.reduce((all, file) => all + file[count], 0);
  return `Read ${counted(sum('rows'), 'row')} of ${counted(own.length, `${layer} file`)}: imported ${formatCount(sum('used'))}, and left out ${formatCount(sum('rows') - sum('used'))} ${LAYERS[layer].leftOut}.`;
}

function missingLine(layer, imported) {
  const counties = texasCounties();
  const missing = counties.filter(
    ({ fips }) => !imported.has(`${layer} ${fips}`),
  );
  const title = `${layer}, for ${LAYERS[layer].purpose},`;
  if (missing.length === 0)
    return `${title} covers all ${counties.length} counties.`;
  const names = missing.map(({ fips, name }) => `${name} (${fips})`);
  return `${title} is missing for ${counted(missing.length, 'county', 'counties')}: ${names.join(', ')}.`;
}

/**
 * Imports county files, each in place of any earlier one of its county and layer,
 * and places the businesses again. A file that cannot be read is named and left out.
 */
export async function importStreets(db, paths, { onProgress } = {}) {
  const zips = await findZips(paths);
  const lines = await writeEdition(db, STREETS, async (draft) => {
    const [files, problems] = [[], []];
    for (const [at, zip] of zips.entries()) {
      onProgress?.(`Reading file ${at + 1} of ${zips.length}`);
      const { problem, stored, ...file } = await readStreets(zip, files);
      if (problem) {
        problems.push(`Left out ${zip}. ${problem}`);
      } else {
        await store(draft, file, stored);
        files.push({ ...file, zip });
      }
    }
    if (files.length === 0) {
      throw new OperatorError(['No file can be used.', ...problems].join('\n'));
    }
    return [
      ...Object.keys(LAYERS).flatMap((layer) => layerLine(layer, files)),
      ...problems,
      await placeAgain(db, draft, onProgress),
    ];
  });
  onProgress?.('Deleting the streets that were replaced');
  for (const file of await replacedFiles(db))
    await deleteRows(db, STREETS, file);
  const imported = await importedFiles(db);
  const missing = Object.keys(LAYERS).map((layer) =>
    missingLine(layer, imported),
  );
  return { report: [...lines, ...missing].join('\n') };
}
