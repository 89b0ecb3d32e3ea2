import assert from 'node:assert/strict';
import { it } from 'node:test';
import LinkChanges from '../../../app/src/stores/account/LinkChanges.js';
import { peopleOf } from '../../../app/src/stores/account/linkLists.js';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

onEachDatabase('the app’s “Remove everywhere”', ({ newApp }) => {
  const agency = useAgency(newApp);

  it('asks once, when the file has given one holder two ids', async () => {
    const holder = await agency.linkedHolder({}, {});
    const { id, owner, permit, permits } = holder;
    await owner.claimAll(permit);
    const { email } = await agency.hire(holder);
    await agency.hire({ owner, permit: permits[1] }, email);
    await agency.licenses.change(permit, { master_file_id: `9${id}` });

    const list = { load: async () => (list.value = await owner.links()) };
    const [person] = peopleOf(await list.load());
    assert.equal(person.linkIds.size, 2);
    const statuses = [];
    async function removeLink(linkId) {
      const reply = await owner.remove({ id: linkId });
      statuses.push(reply.status);
      return answered(reply, 200);
    }
    await new LinkChanges({ removeLink }, list).remove(person);
    assert.deepEqual([statuses, peopleOf(list.value)], [[200], []]);
  });
});
