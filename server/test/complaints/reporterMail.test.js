import assert from 'node:assert/strict';
import { it } from 'node:test';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { fileWithKey } from '../support/followUps.js';
import { atOnce, newEmail } from '../support/people.js';

const from = (reporterEmail) => ({
  anonymous: false,
  reporterEmail,
  reporterName: 'Rosa Witness',
});

onEachDatabase('mail to a named reporter', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('holds the code and nothing of the report, in their language', async () => {
    const email = newEmail();
    const headers = { 'accept-language': 'es' };
    const report = await fileWithKey(agency, from(email), { headers });
    await report.ask('Which bartender?');
    await report.close('action_taken');

    const inbox = await agency.inboxOf(email);
    assert.deepEqual(
      inbox.map(({ subject }) => subject.replace(/^\[.*\] /, '')).sort(),
      ['Hay un mensaje sobre', 'Se cerró', 'Se envió'].map(
        (start) => `${start} el reporte ${report.refCode}`,
      ),
    );
    for (const { html, text } of inbox) {
      assert.match(html, /<html lang="es">/);
      assert.doesNotMatch(text + html, /bartender|Corner Tap|Congress|Rosa/);
      assert.ok(!text.includes(report.followUpKey));
    }
  });

  it('is not sent to an address that an anonymous report dropped', async () => {
    const email = newEmail();
    const report = await fileWithKey(agency, {
      ...from(email),
      anonymous: true,
    });
    await report.close('referred');
    assert.deepEqual(await agency.inboxOf(email), []);
  });

  it('is never sent for a report that was filed with sendMail=false', async () => {
    const email = newEmail();
    const report = await fileWithKey(agency, {
      ...from(email),
      sendMail: false,
    });
    await report.ask('Which bartender?');
    await report.close('referred');
    assert.deepEqual(await agency.inboxOf(email), []);
  });

  it('cannot flood one inbox, however its address is spelled', async () => {
    const spellings = ['vic.tim', 'victim', 'victim+a', 'VICTIM+b'];
    const reports = await atOnce(12, (index) =>
      fileWithKey(agency, from(`${spellings[index % 4]}@flood.example`)),
    );
    async function received() {
      await agency.inboxOf('');
      return agency.mail.messages.filter(({ recipients }) =>
        recipients[0].endsWith('@flood.example'),
      ).length;
    }
    assert.equal(await received(), 5);
    for (const report of reports) await report.close('spam');
    assert.equal(await received(), 15);
  });
});
