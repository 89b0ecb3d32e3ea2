import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { TRIAL_NOTICE } from '../../../rules/regulator.js';
import { formatMoment } from '../../../rules/time.js';
import { AGENCY_NAME, useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered, mailedCodes, newEmail } from '../support/people.js';
import { translator } from '../../../rules/messages/translator.js';

const FORGERY =
  '<script>x</script><a href="//evil.example">\r\nBcc: spy@evil.example\r\n.\r\nReference code: FAKE';

async function confirmationOf(agency, { owner, permit }, changes) {
  const receipt = answered(await owner.file(permit, changes), 201);
  const message = await agency.mail.waitFor(owner.email, ({ subject }) =>
    subject.includes(receipt.refCode),
  );
  return { ...message, receipt };
}

onEachDatabase('the confirmation e-mail', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('holds all that an inspector would ask, in text and in HTML', async () => {
    const holder = await agency.linkedHolder({
      address: '5 Oak St',
      trade_name: 'Peña Cantina',
    });
    const { from, html, receipt, recipients, text } = await confirmationOf(
      agency,
      holder,
      {
        contact: 'Luis, 512-555-0100',
        personsInvolved: 0,
        policeCalled: true,
        policeCaseNo: 'APD-27-0042',
      },
    );
    const [report] = await holder.owner.reports();
    for (const part of [
      receipt.refCode,
      holder.permit,
      'Peña Cantina',
      '5 Oak St, Austin, TX 78701',
      'Travis',
      'Ana Ruiz',
      'Permit holder',
      holder.owner.email,
      formatMoment(report.occurredAt, 'America/Chicago'),
      formatMoment(report.submittedAt, 'America/Chicago'),
      'Front patio',
      report.description,
      'APD-27-0042',
      'Luis, 512-555-0100',
      'This is the authorized incident report',
    ]) {
      assert.ok(text.includes(part) && html.includes(part), part);
    }
    assert.match(
      text,
      /^Persons involved: 0\nAnyone injured: No\nPolice called: Yes$/m,
    );
    assert.doesNotMatch(text + html, /\btrial\b/i);
    assert.deepEqual(
      [from.value[0].name, recipients],
      [AGENCY_NAME, [holder.owner.email]],
    );
  });

  it('gives times in the zone of the premises, and tells the two 1:30s of November apart', async (t) => {
    const elPaso = { city: 'El Paso', county: 'El Paso', zip: '79901' };
    const [austin, west, noCounty] = [
      await agency.linkedHolder(),
      await agency.linkedHolder(elPaso),
      await agency.linkedHolder({ ...elPaso, county: '' }),
    ];
    const november = (time) => `2025-11-02T${time}`;
    t.mock.timers.enable({
      apis: ['Date'],
      now: Date.parse(november('20:00:00Z')),
    });
    for (const [holder, time, shown] of [
      [austin, '01:30:00-05:00', '1:30 AM CDT'],
      [austin, '01:30:00-06:00', '1:30 AM CST'],
      [west, '12:00:00-06:00', '11:00 AM MST'],
      [noCounty, '18:00:00Z', '11:00 AM MST'],
    ]) {
      const { text } = await confirmationOf(agency, holder, {
        occurredAt: november(time),
      });
      assert.ok(text.includes(`Date and time: Nov 2, 2025, ${shown}\n`), text);
      const [{ occurredAt }] = await holder.owner.reports();
      assert.equal(Date.parse(occurredAt), Date.parse(november(time)));
    }
    assert.match(
      (await agency.inboxOf(west.owner.email))[0].text,
      /^Received: Nov 2, 2025, 1:00 PM MST$/m,
    );
  });

  it('keeps markup and line breaks as text, whichever field they come in', async () => {
    const holder = await agency.linkedHolder({
      address: FORGERY,
      county: FORGERY,
      owner: FORGERY,
      trade_name: FORGERY,
    });
    const forger = await agency.signIn(`o'brien@${holder.domain}`);
    const claim = await forger.claim(holder.permit, { displayName: FORGERY });
    await agency.approve(answered(claim, 200));
    const confirmation = await confirmationOf(
      agency,
      { ...holder, owner: forger },
      {
        contact: FORGERY,
        description: FORGERY,
        locationOnPremises: FORGERY,
        policeCalled: true,
        policeCaseNo: FORGERY,
      },
    );
    const [notice] = await agency.inboxOf(holder.owner.email);

    for (const { headers, html, recipients, subject, text } of [
      confirmation,
      notice,
    ]) {
      assert.equal(recipients.length, 1);
      assert.ok(!headers.has('bcc'));
      assert.doesNotMatch(subject, /[\r\n]/);
      assert.doesNotMatch(html, /<script|<a /i);
      assert.ok(html.includes('&lt;script&gt;x&lt;/script&gt;'));
      assert.doesNotMatch(text, /^(Bcc:|Reference code: FAKE)/im);
    }
    assert.ok(confirmation.text.endsWith('> .\n> Reference code: FAKE\n'));
  });

  describe('of a trial', () => {
    const trial = useAgency(newApp, { env: { AGENCY_NAME: '' } });

    it('says, like every other e-mail, that nothing reaches a regulator', async () => {
      const holder = await trial.linkedHolder();
      const { receipt, text } = await confirmationOf(trial, holder);
      assert.equal(receipt.trial, true);
      assert.doesNotMatch(text, /This is the authorized/);
      assert.ok(text.includes(translator()('terms.breachDeadline')));

      await mailedCodes(trial.url, trial.mail, newEmail());
      await (await trial.signIn(newEmail(holder.domain))).claim(holder.permit);
      await trial.inboxOf(holder.owner.email);
      assert.equal(trial.mail.messages.length, 3);
      for (const message of trial.mail.messages) {
        assert.match(message.subject, /^\[Trial\] /);
        assert.ok(
          message.text.includes(translator()(TRIAL_NOTICE)) &&
            message.html.includes(translator()(TRIAL_NOTICE)),
        );
      }
      const letter = await trial.issueLetter(
        (await trial.claimant(holder.permit)).link,
      );
      assert.ok(letter.body.text.includes(translator()(TRIAL_NOTICE)));
    });
  });
});
