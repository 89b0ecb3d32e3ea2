import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { newComplaint } from '../../../test/support/complaints.js';
import { assertInvalid, complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

const fromNow = (ms) => new Date(Date.now() + ms).toISOString();
const NO_PLACE = { placeAddress: undefined, placeName: undefined };

const MISTAKES = [
  [{ description: 'Too short.' }, 'description'],
  [{ description: `${' '.repeat(30)}Too short.` }, 'description'],
  [{ description: 'x'.repeat(2001) }, 'description'],
  [{ description: 'x'.repeat(100_000) }, 'description'],
  [{ category: 'littering' }, 'category'],
  [{ occurredAt: fromNow(HOUR_MS) }, 'occurredAt'],
  [{ occurredAt: fromNow(-366 * DAY_MS) }, 'occurredAt'],
  [{ occurredAt: fromNow(-DAY_MS).slice(0, -1) }, 'occurredAt'],
  [{ placeAddress: ' ' }, 'placeAddress'],
  [NO_PLACE, 'businessId', 'placeAddress', 'placeName'],
  [{ businessId: 'no-such-business' }, 'businessId'],
  [{ lat: 30.2 }, 'lon'],
  [{ lat: 91, lon: -97 }, 'lat'],
  [{ id: 'seven' }, 'id'],
  [{ category: '', followUpKey: 'SHORT' }, 'category', 'followUpKey'],
  [{ anonymous: 'perhaps' }, 'anonymous'],
  [{ anonymous: false }, 'reporterEmail', 'reporterName'],
  [{ anonymous: false, reporterName: 'Al', reporterPhone: 5 }, 'reporterPhone'],
];

onEachDatabase('filing a complaint', ({ newApp }) => {
  let desk;
  before(async () => (desk = await complaintDesk(await newApp())));

  it('answers with a reference code, and makes an id if none came', async () => {
    const { body, status } = await desk.send(newComplaint({ id: undefined }));
    assert.equal(status, 201);
    assert.match(body.refCode, /^[0-9A-HJKMNP-TV-Z]{8}$/);
    assert.match(body.id, /^[0-9a-f-]{36}$/);
    assert.deepEqual([body.status, body.trial], ['submitted', true]);
  });

  it('names each wrong field, and stores nothing', async () => {
    const before = await desk.rows('complaints');
    for (const [changes, ...names] of MISTAKES) {
      assertInvalid(await desk.send(newComplaint(changes)), ...names);
    }
    assert.deepEqual(await desk.rows('complaints'), before);
  });

  it('counts characters as a person does, and keeps them as typed', async () => {
    const description = `“Él” said\n<b>no</b>'; --${'🍺'.repeat(1976)}`;
    assert.equal(Array.from(description).length, 2000);
    const stored = await desk.file(newComplaint({ description }));
    assert.equal(stored.description, description);
  });

  it("keeps a word processor's soft break as a line break", async () => {
    const description = 'The bartender poured two\vShe asked for no ID\u200b.';
    const stored = await desk.file(newComplaint({ description }));
    assert.equal(
      stored.description,
      'The bartender poured two\nShe asked for no ID.',
    );
  });

  it('says what is wrong in the language that was asked for', async () => {
    const headers = { 'accept-language': 'es-MX' };
    const complaint = newComplaint({ businessId: 'none' });
    const fields = assertInvalid(
      await desk.send(complaint, { headers }),
      'businessId',
    );
    assert.match(fields.businessId, /^Ese negocio/);
  });

  it("keeps a named reporter's details", async () => {
    const stored = await desk.file(
      newComplaint({
        anonymous: false,
        reporterEmail: ' Rosa@Example.com ',
        reporterName: 'Rosa Peña',
        reporterPhone: '(512) 555-0142',
      }),
    );
    assert.deepEqual(
      [stored.reporterName, stored.reporterEmail, stored.reporterPhone],
      ['Rosa Peña', 'rosa@example.com', '(512) 555-0142'],
    );
  });

  it("judges the future by the phone's clock, if that is near", async () => {
    const sendAt = (skew) =>
      desk.send(newComplaint({ occurredAt: fromNow(skew + MINUTE_MS) }), {
        headers: { 'x-client-time': fromNow(skew) },
      });
    assert.equal((await sendAt(3 * HOUR_MS)).status, 201);
    for (const days of [2, -400]) {
      const { body } = await sendAt(days * DAY_MS);
      assert.match(body.fields.occurredAt, /clock is wrong/);
    }
  });

  it("keeps a business's name and address, not ones sent along", async () => {
    const [business] = (await desk.get('/businesses?city=Austin')).body.items;
    const stored = await desk.file(newComplaint({ businessId: business.id }));
    assert.equal(stored.placeName, business.tradeName);
    assert.equal(
      stored.placeAddress,
      `${business.address}, Austin, TX ${business.zip}`,
    );
    assert.deepEqual([stored.lat, stored.lon], [business.lat, business.lon]);
  });

  it('places a typed address, and takes one that it cannot place', async () => {
    const known = await desk.file(newComplaint());
    assert.equal(known.locationPrecision, 'zip');
    assert.ok(Math.hypot(known.lat - 30.27, known.lon + 97.74) < 0.05);
    const placeAddress = 'behind the old mill';
    const unknown = await desk.file(newComplaint({ placeAddress }));
    assert.deepEqual([unknown.lat, unknown.locationPrecision], [null, 'none']);
  });

  it('places a town by its ZIP, not at its namesake, and keeps the county', async () => {
    const at = (placeAddress) => desk.file(newComplaint({ placeAddress }));
    const pinehurst = await at('2400 MacArthur Dr, Pinehurst, TX 77630');
    assert.equal(pinehurst.county, 'Orange');
    assert.ok(Math.hypot(pinehurst.lat - 30.1, pinehurst.lon + 93.8) < 0.2);
    const circleville = await at('600 Highway 95, Circleville 76574');
    assert.equal(circleville.county, 'Williamson');
  });

  it('takes a position that was sent as the place of the incident', async () => {
    const stored = await desk.file(newComplaint({ lat: 30.5, lon: -97.5 }));
    assert.deepEqual(
      [stored.lat, stored.lon, stored.locationPrecision],
      [30.5, -97.5, 'device'],
    );
  });

  it('tells two 01:30s apart, and names the zone', async () => {
    const day = fromNow(-2 * DAY_MS).slice(0, 10);
    const fileAt = (offset, changes) =>
      desk.file(
        newComplaint({ occurredAt: `${day}T01:30:00${offset}`, ...changes }),
      );
    const [business] = (await desk.get('/businesses?city=El Paso')).body.items;
    const stored = [
      await fileAt('-05:00'),
      await fileAt('-06:00'),
      await fileAt('-07:00', { businessId: business.id }),
      await fileAt('-07:00', { placeAddress: '12 Mesa St, El Paso' }),
    ];
    assert.deepEqual(
      stored.map(({ occurredAt, timeZone }) => [occurredAt, timeZone]),
      [
        [`${day}T06:30:00.000Z`, 'America/Chicago'],
        [`${day}T07:30:00.000Z`, 'America/Chicago'],
        [`${day}T08:30:00.000Z`, 'America/Denver'],
        [`${day}T08:30:00.000Z`, 'America/Denver'],
      ],
    );
  });
});
