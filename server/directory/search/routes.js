import compress from '@fastify/compress';
import fp from 'fastify-plugin';
import * as z from 'zod';
import { citySearchSchema, searchSchema } from '../../../rules/businesses.js';
import { line, positionErrors } from '../../../rules/fields.js';
import { validate } from '../../../rules/validate.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { valid } from '../../platform/problems.js';
import { readBusinessDetail } from './publicBusiness.js';
import LiveIndex from './LiveIndex.js';
import {
  businessDetail,
  businessPage,
  businessPins,
  citySuggestions,
} from './schemas.js';

const tags = ['Businesses'];

// A page takes less time to compress than to hand to another thread.
const COMPRESSION = {
  encodings: ['gzip'],
  globalDecompression: false,
  syncThreshold: 64 * 1024,
  zlibOptions: { level: 1 },
};

const filterSchema = z.compile(searchSchema, { strict: true });

/** A route whose `answer(filters)` is the bytes of its JSON. */
const searchRoute = (summary, querystring, shape, answer) => ({
  handler({ query }, reply) {
    const filters = valid(validate(filterSchema, query, positionErrors(query)));
    reply.type('application/json; charset=utf-8').send(answer(filters));
  },
  schema: { querystring, response: { 200: shape }, summary, tags },
  validatorCompiler: checkedByHandler,
});

async function routes(app, { live }) {
  await app.register(compress, COMPRESSION);

  app.get(
    '/businesses',
    searchRoute(
      'Search the licensed businesses',
      searchSchema,
      businessPage,
      (filters) => live.searcher.page(filters),
    ),
  );

  app.get(
    '/businesses/pins',
    searchRoute(
      'The map pins of a search',
      searchSchema.omit({ page: true }),
      businessPins,
      (filters) => live.searcher.pins(filters),
    ),
  );

  app.get(
    '/businesses/:id',
    {
      schema: {
        params: z.object({ id: line('requests.businessId') }),
        response: { 200: businessDetail },
        summary: 'A business with its permits and public violations',
        tags,
      },
    },
    ({ params }) => readBusinessDetail(app.db, params.id),
  );

  app.get(
    '/cities',
    {
      schema: {
        querystring: citySearchSchema,
        response: { 200: citySuggestions },
        summary: 'Suggestions for a city or a ZIP that is being typed',
        tags,
      },
    },
    ({ query }) => ({ items: live.searcher.cities.suggest(query.q) }),
  );
}

/** Also gives other subjects `searchBusinesses(filters, count)`: the first items. */
export default fp(async (app) => {
  const live = new LiveIndex(app);
  app.addHook('onReady', () => live.start());
  app.addHook('onClose', () => live.stop());
  app.decorate(
    'searchBusinesses',
    (filters, count) => JSON.parse(live.searcher.page(filters, count)).items,
  );
  app.register(routes, { live });
});
