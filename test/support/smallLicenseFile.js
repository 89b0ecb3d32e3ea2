import { writeFileSync } from 'node:fs';
import path from 'node:path';

const CSV = `license_id,master_file_id,license_type,primary_status,trade_name,owner,address,city,state,zip,county,original_issue_date,expiration_date
700001,800001,MB,Active,Zephyr Lounge,Zephyr Nights LLC,10 Elm St,Dallas,TX,75201,Dallas,2020-01-06,2099-01-06
700002,800002,P,Active,Quill Spirits,Quill Trading Inc,22 Oak St,Waco,TX,76701,McLennan,2020-01-06,2099-01-06
`;

/** Writes a license file of two businesses into `folder`, and returns its path. */
export function smallLicenseFile(folder) {
  const file = path.join(folder, 'licenses.csv');
  writeFileSync(file, CSV);
  return file;
}
