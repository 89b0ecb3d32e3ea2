import { observer } from 'mobx-react';
import { Outcome, useStores } from '../../src/shared.js';
import Button from '../common/Button.js';
import Filter from '../common/Filter.js';
import Loaded from '../common/Loaded.js';
import Pager from '../common/Pager.js';
import Table from '../common/Table.js';
import ClaimRow from '../components/claims/ClaimRow.js';
import Letters from '../components/claims/Letters.js';

const STATES = { pending: 'Waiting', linked: 'Linked', revoked: 'Revoked' };
const COLUMNS = ['Person', 'Permit', 'Mailing address', 'Status', 'Actions'];

export default observer(function ClaimsScreen() {
  const { list } = useStores().claims;
  const { ownerName, permitHolderId } = list.filters;
  return (
    <div className="page">
      <div className="card">
        <div className="tools labeled">
          <Filter label="Show" list={list} name="state" options={STATES} />
          <Filter label="E-mail address" list={list} name="email" whole />
          <Filter label="Permit number" list={list} name="permitNumber" whole />
          {permitHolderId && (
            <Button
              icon="close"
              onClick={() => list.filterOnly({ state: 'pending' })}
            >
              {`Only for ${ownerName ?? 'one holder'}`}
            </Button>
          )}
          <Pager list={list} />
          <Letters />
        </div>
        <Loaded from={list} what="the claims">
          {({ items }) =>
            items.length > 0 ? (
              <Table className="claims" columns={COLUMNS} label="Claims">
                {items.map((claim) => (
                  <ClaimRow claim={claim} key={claim.id} />
                ))}
              </Table>
            ) : (
              <Outcome
                icon="how-to-reg"
                text="Someone who asks to act as a permit’s holder waits here for a letter or your approval."
                title="Nobody is listed"
              />
            )
          }
        </Loaded>
      </div>
    </div>
  );
});
