import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_REVIEWER_EMAIL,
  DEMO_SUSPENDED_PERMIT,
  OTHER_PERMIT,
} from '../../server/sample/demo.js';
import { signInByMail } from '../../server/test/support/people.js';
import { newComplaint } from './complaints.js';
import { sendComplaint } from './http.js';
import { makePhoto } from './photos.js';
import {
  ARMADILLO,
  askForCode,
  linkPermit,
  REF_CODE,
  SEARCH_BOX,
  searchFor,
  signIn,
  WHAT_I_SAW,
  writeBreachReport,
  writeComplaint,
} from './steps.js';

// Walks that pass every screen and state, and call `visit(name)` at each.

async function searching({ app, world }, visit) {
  await app.see(/^This is a trial/);
  await visit('home');
  await app.press('Search');
  await visit('search-start');
  await app.type(SEARCH_BOX, 'Austin');
  await app.see(/businesses in Austin$/);
  await visit('search');
  await app.type(SEARCH_BOX, 'zzyzx');
  await app.see('No licensed businesses match.');
  await visit('search-empty');
  await app.type(SEARCH_BOX, 'firefly market way');
  await app.see('4 businesses');
  await app.press('Map');
  await app.press('4 businesses at one spot');
  await visit('map-card');
  await app.press('Clear search');
  await app.denyLocation();
  await app.press('Near me');
  await app.type('City', 'Austin');
  await app.press(/businesses, zoom in$/);
  await visit('map-city');
  await app.press('List');
  await app.press('Near me');
  await app.type(SEARCH_BOX, 'copper armadillo');
  await app.press(ARMADILLO);
  await app.see('Public violations');
  await visit('business');
  await app.press('Back');
  world.network.set('refuse');
  await app.type(SEARCH_BOX, 'waco');
  await app.see('Offline');
  await visit('search-offline');
  await app.press(/^Copper Armadillo Cantina|El Paso/);
  await app.see('Could not load public violations');
  await visit('business-offline');
}

async function reporting({ app, world }, visit) {
  await app.press('My reports');
  await visit('my-reports-empty');
  await app.press('Back');
  await searchFor(app, 'copper armadillo');
  await app.press(ARMADILLO);
  await app.press('Report');
  await app.press('Alcohol served to a minor');
  await visit('report');
  await app.press('Human trafficking');
  await app.addPhoto(await makePhoto());
  await app.seeImage('Photo 1');
  await app.press('Use my location');
  await app.press('Report anonymously');
  await app.press('Submit report');
  await visit('report-errors');
  await app.press('Report anonymously');
  await app.press('Alcohol served to a minor');
  await app.type('Description', WHAT_I_SAW);
  await app.press('Submit report');
  await app.see(REF_CODE);
  await visit('receipt');
  await app.press('Done');
  await writeComplaint(app);
  world.network.set('refuse');
  await app.press('Submit report');
  await app.see('Will send when online');
  await visit('receipt-queued');
  await app.press('Go to My Reports');
  await app.see('Offline');
  await visit('my-reports-offline');
  await app.press(/^Remove the report/);
  await visit('question');
  await app.press('Cancel');
  await app.press('Back');
  await visit('home-queued');
}

async function holding({ app, world }, visit) {
  await app.press('Breach of Peace');
  await visit('sign-in');
  await app.type('Code', await askForCode({ app, world }, DEMO_HOLDER_EMAIL));
  await visit('sign-in-code');
  await app.press('Sign in');
  await app.type('Permit number', OTHER_PERMIT);
  await visit('link-number');
  await app.press('Find permit');
  await app.press(/^Employee/);
  await visit('link-role');
  await app.press('This is not my permit');
  await linkPermit(app, OTHER_PERMIT);
  await app.see('Pending');
  await visit('link-pending');
  await app.press('Link a permit');
  await linkPermit(app, DEMO_PERMIT);
  await writeBreachReport(app);
  await app.gone(/^Linked to/);
  await visit('breach');
  await app.press('Submit report');
  await app.see(REF_CODE);
  await visit('breach-receipt');
  await app.press('Go to My Reports');
  await app.see('Confirmation sent');
  await visit('my-reports-breach');
  await app.press('Back');
  await app.press('Settings');
  await visit('settings');
  await app.press('My permits');
  const employee = await signInByMail(
    world.server.url,
    world.mail,
    'sam.villanueva@people.example',
  );
  await employee.join(DEMO_PERMIT, await app.see(/^[0-9A-Z]{6}$/), {
    displayName: 'Sam Villanueva',
  });
  await app.press('Link a permit');
  await linkPermit(app, DEMO_SUSPENDED_PERMIT);
  await app.press('Refresh');
  await app.see('Sam Villanueva');
  await visit('permits');
  await app.relaunch();
  await app.press('Breach of Peace');
  await app.press(new RegExp(`${DEMO_SUSPENDED_PERMIT}$`));
  await writeBreachReport(app);
  await app.press('Submit report');
  await app.see('Permit not active');
  await visit('breach-refused');
  await app.setOnline(false);
  await app.see('No connection');
  await visit('breach-offline');
}

async function reviewing({ app, world }, visit) {
  await sendComplaint(world.server.url, newComplaint());
  await app.press('Settings');
  await app.press(/^Sign in or register/);
  await signIn({ app, world }, DEMO_REVIEWER_EMAIL);
  await app.press(/^Report status/);
  await app.see(REF_CODE);
  await visit('review');
}

// Longer than any name, owner, address or word seen in the state's file.
const LONG =
  'THE EXTRAORDINARILY LONG-NAMED ROADHOUSE/STEAKHOUSE/DANCEHALL/ICEHOUSE/TAPROOM & BENEVOLENT PROTECTIVE ORDER OF IMAGINARY ARMADILLOS LODGE #123456';

async function longNames({ app, world }, visit) {
  const file = path.join(world.server.dataDir, 'licenses.csv');
  writeFileSync(
    file,
    `license_id,license_type,license_status,trade_name,owner,address,city,state,zip\n1,BQ,Temporarily Surrendered,${LONG},${LONG} LLC,12345 ${LONG} PKWY,North Richland Hills,TX,76180\n`,
  );
  await world.server.run('import', 'licenses', file);
  await world.server.restart();
  await searchFor(app, 'roadhouse');
  await app.see(LONG);
  await visit('long-search');
  await app.press(/^THE EXTRAORDINARILY/);
  await app.see(/^Violation records are not loaded/);
  await visit('long-business');
  await app.press('Report');
  await app.press('Gambling');
  await app.type('Description', WHAT_I_SAW);
  await visit('long-report');
  await app.press('Submit report');
  await app.see(REF_CODE);
  await visit('long-receipt');
  await app.press('Go to My Reports');
  await visit('long-my-reports');
}

export const TOURS = { holding, longNames, reporting, reviewing, searching };
