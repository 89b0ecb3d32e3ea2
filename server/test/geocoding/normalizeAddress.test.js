import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { normalizeAddress } from '../../directory/geocoding/normalizeAddress.js';

function keyOf(line) {
  const { direction, name, number, suffix } = normalizeAddress(line);
  return [number, direction, name, suffix].join('|');
}

const SPELLINGS = {
  '12|N|LAMAR|BLVD': [
    '12 N LAMAR BLVD',
    '12 North Lamar Boulevard, Suite 5',
    '12-B N. Lamar Blvd. #5',
    '12 Lamar Blvd N',
    '12 1/2 N Lamar Blvd B-12',
    '12-16 N Lamar Blvd Student Center',
    'Arts Center 12 N Lamar Blvd',
  ],
  '5|E|6|ST': [
    '5 E 6TH ST',
    '5 East Sixth Street',
    '5 E 6 St Rm 100',
    '5E 6th St',
  ],
  '5|E|#1960|FM': [
    '5 FM 1960 RD E',
    '5 E Farm to Market Road 1960',
    '5 F.M. 1960 East Ste 4',
    '5 FM1960E',
  ],
  '5|W|#620|FM': ['5 W RM 620', '5 Ranch Road 620 W', '5 RR 620 West'],
  '5|S|#35|IH': [
    '5 S IH 35',
    '5 South Interstate Highway 35',
    '5 I-35 S Frontage Rd',
    '5 IH35S',
  ],
  '5||#12|PR': ['5 Pvt Rd 12', '5 Private Road 12', '5 Prvt Rd 12', '5 PR 12'],
  '5||#12|CR': [
    '5 Vz County Road 12',
    '5 VZCR 12',
    '5 An Co Rd 12',
    '5 Co Rd 12',
  ],
  '5||#12OLD|CR': ['5 Old Co Rd 12'],
  '5|N|FARW|BLVD': ['5 N Far West Blvd', '5 Far West Blvd N'],
  '5|SE|#12|CR': ['5 Co Rd SE 12', '5 SE County Road 12'],
  '5|SW|#323|LOOP': ['5 Southwest Loop 323', '5 SSW Loop 323'],
  '5|N|RESEARCH|': ['5 N Research Svc Rd', '5 N Research Frontage Rd Ste 4'],
  '5|N|ACCESS|RD': ['5 N Access Rd'],
  '5|W|CAMPBOWIE|BLVD': ['5 Camp Bowie West Blvd', '5 W Camp Bowie Blvd'],
  '5||#290|US': ['5 US 290', '5 U.S. Highway 290', '5 US HWY 290 Bldg 2'],
  '5||#6|SH': ['5 SH 6', '5 State Highway 6', '5 TX-6'],
  '5|W|#83BUS|': ['5 W Business 83', '5 W Highway 83 Business'],
  '5|N|STMARYS|ST': ["5 N St. Mary's St", '5 North Saint Marys Street'],
  '5||MLK|BLVD': [
    '5 MLK Blvd',
    '5 Martin Luther King Jr Boulevard',
    '5 M L King Blvd',
  ],
  '5||AVEK|': ['5 Avenue K', '5 K Ave', '5 Ave K Ste 100'],
  '5||AVEN|': ['5 Avenue N'],
  '5||N|FWY': ['5 North Freeway', '5 N Fwy Pad 20'],
  '5|SW|MILITARY|DR': ['5 SW Military Dr', '5 S.W. Military Drive'],
  '5||GOLDENGATE|DR': ['5 Golden Gate Dr'],
  '5||BELTLINE|RD': ['5 Belt Line Rd', '5 Beltline Road'],
  '|E|#80|': ['Hwy 80 E'],
};

describe('the address normalizer', () => {
  for (const [key, lines] of Object.entries(SPELLINGS)) {
    it(`gives one key for the spellings of ${lines[0]}`, () => {
      for (const line of lines) assert.equal(keyOf(line), key, line);
    });
  }

  it('tells suites apart, however they are written', () => {
    const units = [
      '5 Elm St Ste 100',
      '5 Elm St, Suite 100',
      '5 Elm St #100',
      '5 Elm St #2',
    ];
    assert.deepEqual(
      units.map((line) => normalizeAddress(line).unit),
      ['100', '100', '100', '2'],
    );
  });

  it('takes any text, in any letter case', () => {
    const word = fc.constantFrom(
      ...'5 12b N e St ave # , - Ste FM 35 Hwy Elm é ( No. /'.split(' '),
      '',
    );
    const property = fc.property(fc.array(word), (words) => {
      const line = words.join(' ');
      assert.deepEqual(
        normalizeAddress(line.toUpperCase()),
        normalizeAddress(line),
      );
    });
    fc.assert(property, { numRuns: 2000, seed: 1 });
  });
});
