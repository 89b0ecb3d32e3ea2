import { writeFileSync } from 'node:fs';
import path from 'node:path';

const LICENSES = `license_id,master_file_id,license_type,license_status,trade_name,owner,address,city,state,zip,county,expiration_date,legacy_clp,mail_address,mail_city,mail_state,mail_zip
700001,800001,MB,Active,Zephyr Lounge,Zephyr Nights LLC,10 Elm St,Dallas,TX,75201,Dallas,2099-01-06,MB123456,PO Box 1,Dallas,TX,75201
700002,800001,MB,Active,Zephyr Cantina,Zephyr Nights LLC,5 Mesa St,El Paso,TX,79901,El Paso,2099-01-06,,PO Box 1,Dallas,TX,75201
700003,800002,P,Active,Quill Spirits,Quill Trading Inc,22 Oak St,Austin,TX,78701,Travis,2099-01-06,,PO Box 2,Waco,TX,76701
700004,800003,BG,Active,Gone Fishing Tavern,Minnow Partners LP,7 Pier Rd,Austin,TX,78702,Travis,2099-01-06,,PO Box 3,Austin,TX,78702
700005,800004,MB,Active,Weathervane Saloon,Old Gale LLC,9 Ash St,Waco,TX,76701,McLennan,2099-01-06,,PO Box 4,Waco,TX,76701
700006,,MB,Suspended,Nameplate Bar,Nora Plate,3 Fir St,Waco,TX,76701,McLennan,2099-01-06,,,,,
`;

// One business leaves the file, and another is sold.
const NEXT_DAY = LICENSES.replace(/^700004.*\n/m, '')
  .replace('800004', '800005')
  .replace('Old Gale LLC', 'Fresh Breeze Inc');

const CASES = `Permit Number,Date,Category,Outcome
MB123456,2025-08-16,Sale to a minor,Civil penalty
700001,2024-03-08,Missing sign,Warning
700004,2023-05-01,Sale after hours,Suspension
`;

const POINTS = `LON,LAT,NUMBER,STREET,CITY,POSTCODE
-96.801234,32.781234,10,Elm St,Dallas,75201
-96.802345,32.782345,200,Elm St,Dallas,75201
`;

const ALIASES = 'Name,Permit Number\nThe Windmill,700001\n';

/** Imports the first day's files, and gives the import of the next day's. */
export async function importFiles(run, folder) {
  function load(kind, text, ...flags) {
    const file = path.join(folder, `${kind}.csv`);
    writeFileSync(file, text);
    return run('import', kind, file, ...flags);
  }
  await load('licenses', LICENSES);
  await load('violations', CASES);
  await load('addresses', POINTS);
  await load('aliases', ALIASES);
  return () => load('licenses', NEXT_DAY, '--force');
}
