// The spellings that address lines use, each group led by the one we keep.
import { spellings } from './capitalWords.js';

export const DIRECTIONS = spellings(`
  N NORTH, S SOUTH SO, E EAST, W WEST,
  NE NORTHEAST NNE ENE, NW NORTHWEST NNW WNW, SE SOUTHEAST SSE ESE,
  SW SOUTHWEST SSW WSW`);

export const SUFFIXES = spellings(`
  ST STREET STR, AVE AVENUE AV AVEN AVENIDA, RD ROAD, DR DRIVE DRV, LN LANE,
  BLVD BOULEVARD BLV BVD BOUL BL, PKWY PARKWAY PKY PKW PWY PRKWY, HWY HIGHWAY HIWAY HW,
  FWY FREEWAY FRWY, EXPY EXPRESSWAY EXPWY EXWY EXPRWY EXP, TPKE TURNPIKE,
  TLWY TOLLWAY, CT COURT, CIR CIRCLE CRCL, PL PLACE, PLZ PLAZA, SQ SQUARE,
  TRL TRAIL TR, TER TERRACE, WAY WY, LOOP LP, CV COVE, XING CROSSING, ALY ALLEY,
  BND BEND, BYP BYPASS, CSWY CAUSEWAY, TRCE TRACE, ROW, RUN, PASS, PATH, WALK`);

export const NAME_WORDS = spellings(`
  ST SAINT, FT FORT, MT MOUNT, MTN MOUNTAIN, CTR CENTER CENTRE CNTR, CRK CREEK,
  LK LAKE, PARK PK, PT POINT POINTE, HTS HEIGHTS, SPGS SPRINGS, SPG SPRING,
  VLG VILLAGE, VLY VALLEY, RDG RIDGE, HL HILL, HLS HILLS, MDW MEADOW, GRV GROVE,
  STA STATION, VW VIEW, RNCH RANCH, CYN CANYON, HOLW HOLLOW, LNDG LANDING,
  BRG BRIDGE, FRST FOREST, GDN GARDEN, GDNS GARDENS, INTL INTERNATIONAL,
  MILLS MLS, VISTA VIS, CREST CRST, ESTATES ESTS, CALLE CLL, CAMINO CAM,
  EXT EXTENSION EXTENDED EXN EXD, SPUR SPR, PVT PRIVATE PRVT,
  JR JUNIOR, DR DOCTOR, PRES PRESIDENT, BUS BUSINESS, 1 FIRST, 2 SECOND, 3 THIRD,
  4 FOURTH, 5 FIFTH, 6 SIXTH, 7 SEVENTH, 8 EIGHTH, 9 NINTH, 10 TENTH,
  11 ELEVENTH, 12 TWELFTH, 13 THIRTEENTH, 14 FOURTEENTH, 15 FIFTEENTH,
  16 SIXTEENTH, 17 SEVENTEENTH, 18 EIGHTEENTH, 19 NINETEENTH, 20 TWENTIETH`);

export const UNIT_WORDS = spellings(`
  UNIT STE STES SUITE SUITES SUIT APT APARTMENT BLDG BLDGS BLD BUILDING SPC SPACE
  UNITS FL FLR FLOOR LEVEL BSMT RM ROOM TRLR STALL LOT GATE TERMINAL KIOSK INCLUDING EXCLUDING`);

/** Phrases that have a shorter form: [pattern, form]. */
export const SHORT_FORMS = [
  // A frontage road has the numbers of its freeway, but "N Access Rd" has none.
  [
    /(?<=(?:\d[NSEW]?|\w{3}) (?:[NSEW] )?)(?:(?:SVC|SRV|FRONTAGE)(?: RD| DR)?|(?:SERVICE|ACCESS|FEEDER) RD)\b ?/,
    '',
  ],
  // The letter of "12 B Hwy 83" belongs to the house number.
  [/^[A-D] (?=(?:HWY|FM|IH) \d)/, ''],
  // Some counties put their initials or a quarter on their roads: "VZ CR 12".
  [
    /^(?!OLD )(?:[A-Z]+ (?:COUNTY RD|CO RD|CR)|[A-Z]{1,2}CR|(?:COUNTY RD|CO RD|CR) [NS][EW]) (?=\d)/,
    (kind) =>
      [...kind.split(' ').filter((word) => DIRECTIONS.has(word)), 'CR '].join(
        ' ',
      ),
  ],
  [
    /\b(?:DR )?(?:MARTIN L(?:UTHER)? KING|M L KING|ML KING|M L K|MLK)(?: JR)?\b/,
    'MLK',
  ],
  [/\b(?:LYNDON (?:B |BAINES )?JOHNSON|L B J)\b/, 'LBJ'],
  [/\b(?:JOHN F KENNEDY|J F K)\b/, 'JFK'],
  [
    /\b(?:PRES )?GEORGE (?:H W )?BUSH (?:HWY|FWY|TPKE|TLWY)\b/,
    'GEORGE BUSH HWY',
  ],
];

/**
 * What may stand before the number of a route: [pattern, system]. Texas never
 * gives a farm road and a ranch road the same number. A bare "Highway" names no
 * system, and agrees with any.
 */
export const ROUTE_SYSTEMS = [
  [/^(?:I|IH|I H|INTERSTATE|INTERSTATE H|INT)(?: HWY)?$/, 'IH'],
  [/^(?:US|U S|USH|UNITED STATES)(?: HWY| ROUTE| RTE)?$/, 'US'],
  [
    /^(?:SH|S H|TX|TEXAS|STATE|ST|STHWY)(?: HWY| ROUTE| RTE)?$|^STATE RD$/,
    'SH',
  ],
  [
    /^(?:FM|F M|RM|R M|RR|(?:FARM|RNCH)(?:(?: TO)? (?:MARKET|MKT))?)(?: RD| HWY)?$/,
    'FM',
  ],
  [/^(?:CR|C R|CO|CTY|COUNTY)(?: RD)?$/, 'CR'],
  [/^(?:SL|(?:STATE |TX |STATE HWY |IH )?LOOP)$/, 'LOOP'],
  [/^(?:PR|P R|PVR|PVT|(?:STATE )?PARK)(?: RD)?$/, 'PR'],
  [/^(?:STATE |TX )?SPUR$/, 'SPUR'],
  [/^(?:HWY|ROUTE|RTE|EXPY|BYP|BLVD)$/, ''],
];
