import { observer } from 'mobx-react';
import Fact from '../common/Fact.js';
import Panel from '../common/Panel.js';
import { APP_VERSION } from '../config.js';
import { useStores } from '../stores/context.js';
import { formatDay } from '../formats.js';

const CREDITS =
  'License records: Texas Alcoholic Beverage Commission, through data.texas.gov. ZIP code centers and towns: GeoNames (CC BY 4.0). County shapes: U.S. Census Bureau, through us-atlas. Street addresses, where loaded: OpenAddresses.';

function describeData(facts) {
  if (facts?.sample) return 'A fictional sample';
  return facts?.dataAsOf
    ? `As of ${formatDay(facts.dataAsOf)}`
    : 'Not known yet';
}

export default observer(function AboutPanel() {
  const { facts } = useStores().server;
  return (
    <Panel title="About">
      <Fact label="Version" value={APP_VERSION} />
      <Fact label="License data" value={describeData(facts)} />
      {facts && (
        <Fact
          label="Reports go to"
          value={
            facts.trial ? 'No regulator: this is a trial' : facts.agencyName
          }
        />
      )}
      <Fact kind="note" label="Credits" value={CREDITS} />
    </Panel>
  );
});
