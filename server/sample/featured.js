// The sample's hand-placed businesses. Every name and street is invented.
import {
  DEMO_HOLDER_ID,
  DEMO_LEGACY_PERMIT,
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
  DEMO_SUSPENDED_PERMIT,
  OTHER_HOLDER_ID,
  OTHER_PERMIT,
} from './demo.js';

const at = (address, city, zip, lat, lon) => ({ address, city, lat, lon, zip });
const named = (permitClass, tradeName, ownerName, place, more) => ({
  class: permitClass,
  ownerName,
  tradeName,
  ...place,
  ...more,
});

const ARMADILLO = 'Copper Armadillo Hospitality LLC';
const demo = (number, more) => ({ holderId: DEMO_HOLDER_ID, number, ...more });
const foodHall = (stall) =>
  at(
    `800 Firefly Market Way, Stall ${stall}`,
    'Austin',
    '78702',
    30.2621,
    -97.7256,
  );
const TWO_MOONS = [
  'Two Moons Beer & Spirits',
  'Two Moons Makers LLC',
  at('77 Tall Tale Rd', 'Austin', '78745', 30.2153, -97.7646),
];

export const FEATURED = [
  named(
    'MB',
    'The Copper Armadillo',
    ARMADILLO,
    at('412 Jackalope St', 'Austin', '78701', 30.2676, -97.7392),
    demo(DEMO_PERMIT, { legacyNumber: DEMO_LEGACY_PERMIT }),
  ),
  named(
    'MB',
    'Copper Armadillo Cantina',
    ARMADILLO,
    at('58 Mirage Mesa Dr', 'El Paso', '79901', 31.7603, -106.4872),
    demo(DEMO_SECOND_PERMIT, { food: '1' }),
  ),
  named(
    'MB',
    'Copper Armadillo Icehouse',
    ARMADILLO,
    at('930 Paper Lantern Ave', 'San Antonio', '78215', 29.4391, -98.4815),
    demo(DEMO_SUSPENDED_PERMIT, { licenseStatus: 'Suspended' }),
  ),
  named(
    'MB',
    "Peña's Moonrise Cantina",
    'Moonrise Family Kitchens Inc.',
    at('215 Calle Imaginaria', 'San Antonio', '78205', 29.4246, -98.4905),
    { food: '1', holderId: OTHER_HOLDER_ID, number: OTHER_PERMIT },
  ),
  named(
    'BG',
    "Ma Tumbleweed's Smokehouse",
    'Tumbleweed Pit Company',
    at('1908 Storybook Ln', 'Austin', '78704', 30.2478, -97.7621),
  ),
  named('BG', 'Café Luciérnaga', 'Luciérnaga Coffee LLC', foodHall(1)),
  named(
    'BG',
    'Paper Crane Noodle Kitchen',
    'Paper Crane Foods LLC',
    foodHall(2),
  ),
  named('MB', 'Little Comet Cocktail Bar', 'Little Comet LLC', foodHall(3)),
  named('BG', 'Dos Cometas Tacos', 'Dos Cometas LLC', foodHall(4)),
  named('BW', ...TWO_MOONS),
  named('D', ...TWO_MOONS),
  named(
    'BW',
    'Sleepy Jackalope Brewing Co.',
    'Sleepy Jackalope LLC',
    at('2400 Daydream Blvd', 'Austin', '78702', 30.2589, -97.7139),
  ),
  named(
    'BG',
    'Sleepy Jackalope Brewing Co.',
    'Sleepy Jackalope LLC',
    at('2400 Daydream Blvd', 'Austin', '78702', 30.2589, -97.7139),
  ),
  named(
    'BW',
    'Bat Lantern Brewery',
    'Bat Lantern Beer LLC',
    at('5110 Whistlestop Loop', 'Austin', '78751', 30.3138, -97.7197),
  ),
  named(
    'BW',
    'Austin Daydream Brewing',
    'Daydream Aleworks LLC',
    at('36 Pecan Whistle Rd', 'Waco', '76701', 31.5552, -97.1321),
  ),
  named(
    'BN',
    'Foggy Sasquatch Brewing',
    'Foggy Sasquatch LLC',
    at('9 Drizzle Way', 'Portland', '97205'),
    { state: 'OR' },
  ),
  named(
    'S',
    'Far Meridian Wine Importers',
    'Far Meridian Trading Co.',
    at('140 Cloudvine Rd', 'Napa', '94558'),
    { state: 'CA' },
  ),
];

export const FEATURED_CASES = [
  [
    DEMO_PERMIT,
    '2025-08-16',
    'Sale during prohibited hours',
    'Written warning',
  ],
  [
    DEMO_PERMIT,
    '2024-03-02',
    'Required sign not posted',
    'Civil penalty of $300',
  ],
  [
    DEMO_SUSPENDED_PERMIT,
    '2026-02-21',
    'Sale to an intoxicated person',
    'Permit suspended',
  ],
];
