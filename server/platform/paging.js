import { PAGE_SIZE } from '../../rules/businesses.js';

/**
 * One page of the rows of `source` that equal each given value of `filters`.
 * `arrange(query)` selects and orders them.
 */
export async function pageOf(source, filters, page = 1, arrange) {
  const matching = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce((query, [name, value]) => query.where(name, '=', value), source);
  const { total } = await matching
    .select(({ fn }) => fn.countAll().as('total'))
    .executeTakeFirst();
  const items = await arrange(matching)
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  return { items, page, total };
}
