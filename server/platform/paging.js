import { PAGE_SIZE } from '../../rules/businesses.js';
import { isPostgres } from './db/dialect.js';

/**
 * One page of the rows of `source` that equal each given value of `filters`.
 * `arrange(query)` selects and orders them.
 */
export async function pageOf(db, source, filters, page = 1, arrange) {
  const matching = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce((query, [name, value]) => query.where(name, '=', value), source);
  const skipped = (page - 1) * PAGE_SIZE;
  const count = () =>
    matching.select(({ fn }) => fn.countAll().as('total')).executeTakeFirst();
  // PostgreSQL can count meanwhile, on another connection.
  const [items, counted] = await Promise.all([
    arrange(matching).limit(PAGE_SIZE).offset(skipped).execute(),
    isPostgres(db) && count(),
  ]);
  // The last page tells the total, and saves going through the rows again.
  const isLast = items.length < PAGE_SIZE && (items.length > 0 || page === 1);
  if (isLast) return { items, page, total: skipped + items.length };
  return { items, page, total: (counted || (await count())).total };
}
