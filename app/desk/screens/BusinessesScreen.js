import { observer } from 'mobx-react';
import { joined, useStores } from '../../src/shared.js';
import Filter from '../common/Filter.js';
import Loaded from '../common/Loaded.js';
import Pager from '../common/Pager.js';
import BusinessPage from '../components/business/BusinessPage.js';
import { hrefOf } from '../stores/RouteStore.js';

const Found = ({ items, openId }) => (
  <ul className="found">
    {items.map(({ address, city, closeMatch, id, tradeName }) => (
      <li key={id}>
        <a
          aria-current={id === openId || undefined}
          href={hrefOf('businesses', id)}
        >
          <strong>{tradeName}</strong>
          <small>
            {joined(
              [joined([address, city]), closeMatch && 'Close match'],
              ' · ',
            )}
          </small>
        </a>
      </li>
    ))}
  </ul>
);

export default observer(function BusinessesScreen() {
  const { businesses: list, route } = useStores();
  const [id] = route.parts;
  return (
    <div className="panes narrow-first">
      <section aria-label="Search" className="pane">
        <div className="tools" role="search">
          <Filter
            aria-keyshortcuts="/"
            label="Search businesses"
            labelHidden
            list={list}
            name="q"
            placeholder="Name, owner, city or permit"
            type="search"
          />
        </div>
        <div className="scrolls">
          <Loaded from={list} what="businesses">
            {({ items }) =>
              items?.length > 0 ? (
                <Found items={items} openId={id} />
              ) : (
                <p className="section muted">
                  {items
                    ? 'No licensed businesses match.'
                    : 'Search for any licensed business.'}
                </p>
              )
            }
          </Loaded>
        </div>
        {list.total > 0 && <Pager list={list} />}
      </section>
      {id ? (
        <section aria-label="Business" className="page" key={id} tabIndex={0}>
          <BusinessPage id={id} />
        </section>
      ) : (
        <p className="blank">
          Open a business to see its permits, reports and public cases.
        </p>
      )}
    </div>
  );
});
