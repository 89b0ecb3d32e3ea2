import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { makeTempFolder, removeFolder } from '../../../test/support/folders.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { licenseListeners } from '../../licenseListeners.js';
import { readSettings } from '../../platform/settings.js';

const DEFAULTS = {
  address: '12 Cedar St',
  city: 'Austin',
  county: 'Travis',
  legacy_clp: '',
  license_status: 'Active',
  license_type: 'MB',
  mail_address: 'PO Box 77',
  mail_city: 'Waco',
  mail_state: 'TX',
  mail_zip: '76701',
  master_file_id: '',
  owner: 'Blue Heron LLC',
  state: 'TX',
  trade_name: 'Blue Heron Bar',
  zip: '78701',
};

const quote = (cell) => `"${String(cell).replaceAll('"', '""')}"`;

let lastNumber = 7_000_000;
const nextNumber = () => String((lastNumber += 1));

/**
 * A license file that tests add to and change as they go, so that each can have
 * permits of its own. Rows use the file's column names.
 */
export function permitFile(db, settings = readSettings({})) {
  const rows = new Map();

  async function publish() {
    const columns = ['license_id', ...Object.keys(DEFAULTS)];
    const lines = [...rows.values()].map((row) => columns.map((c) => row[c]));
    const folder = makeTempFolder();
    const file = path.join(folder, 'licenses.csv');
    const csv = [columns, ...lines].map((cells) => cells.map(quote).join(','));
    writeFileSync(file, `${csv.join('\n')}\n`);
    try {
      return await importLicenses(db, file, {
        force: true,
        listeners: licenseListeners(settings),
      });
    } finally {
      removeFolder(folder);
    }
  }

  return {
    /** Imports a new holder with one permit for each of `changes`. */
    async addHolder(...changes) {
      const id = nextNumber();
      const permits = (changes.length > 0 ? changes : [{}]).map((change) => {
        const number = nextNumber();
        const row = { ...DEFAULTS, license_id: number, master_file_id: id };
        rows.set(number, {
          ...row,
          address: `${rows.size + 1} Cedar St`,
          ...change,
        });
        return number;
      });
      await publish();
      return { domain: `heron-${id}.example`, id, permit: permits[0], permits };
    },
    /** Takes one permit's number, or several. */
    change(numbers, columns) {
      for (const one of [numbers].flat()) Object.assign(rows.get(one), columns);
      return publish();
    },
    drop(number) {
      rows.delete(number);
      return publish();
    },
  };
}
