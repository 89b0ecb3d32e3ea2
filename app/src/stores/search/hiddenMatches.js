// The parameters of a query that each filter sets.
const FILTERS = {
  nearMe: ['city', 'lat', 'lon'],
  type: ['type'],
  hasViolations: ['hasViolations', 'sort'],
};

/** Close matches are all on the first page. */
export const countFullMatches = ({ items, total }) =>
  total - items.filter(({ closeMatch }) => closeMatch).length;

const filtersIn = (query) =>
  Object.keys(FILTERS).filter((name) =>
    FILTERS[name].some((key) => query[key] != null),
  );

function without(query, filters) {
  const keys = filters.flatMap((name) => FILTERS[name]);
  return Object.fromEntries(
    Object.entries(query).filter(([key]) => !keys.includes(key)),
  );
}

/**
 * For a query whose `answer` has no full match: `[{ count, filters }]`, for each
 * filter that hides some, or else for all of them together. `ask(query)` searches.
 */
export default async function hiddenMatches(query, answer, ask) {
  async function hiddenBy(filters) {
    const wider = without(query, filters);
    if (!wider.q && filtersIn(wider).length === 0) return [];
    const reply = await ask(wider);
    // Close matches are worth an offer only in place of nothing.
    const count =
      countFullMatches(reply) || (answer.total === 0 && reply.total);
    return count ? [{ count, filters }] : [];
  }
  const on = filtersIn(query);
  const each = (await Promise.all(on.map((name) => hiddenBy([name])))).flat();
  return each.length === 0 && on.length > 1 ? hiddenBy(on) : each;
}
