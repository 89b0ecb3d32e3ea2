import { useStores } from '../../src/shared.js';
import Filter, { YES_OR_NO } from '../common/Filter.js';
import Loaded from '../common/Loaded.js';
import CountyFilter from '../components/CountyFilter.js';
import Charts from '../components/statistics/Charts.js';
import { KINDS } from '../labels.js';

export default function StatisticsScreen() {
  const list = useStores().statistics;
  return (
    <div className="page">
      <div className="card tools labeled">
        <Filter label="Received from" list={list} name="from" type="date" />
        <Filter label="Received until" list={list} name="to" type="date" />
        <Filter label="Kind" list={list} name="kind" options={KINDS} />
        <Filter
          label="Made in a trial"
          list={list}
          name="trial"
          options={YES_OR_NO}
        />
        <CountyFilter list={list} />
      </div>
      <Loaded from={list} what="the statistics">
        {(statistics) => <Charts {...statistics} />}
      </Loaded>
    </div>
  );
}
