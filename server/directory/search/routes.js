import * as z from 'zod';
import {
  MAX_PINS,
  PAGE_SIZE,
  searchSchema,
} from '../../../rules/businesses.js';
import { line, positionErrors } from '../../../rules/fields.js';
import { validate } from '../../../rules/validate.js';
import { cityCenter } from '../geocoding/centers.js';
import { currentDataset, findBusiness } from '../licenses/queries.js';
import { checkedByHandler } from '../../platform/http/schemas.js';
import { Problem, valid } from '../../platform/problems.js';
import { violationsOf } from '../violations/queries.js';
import { pageJson, pinsJson, withStatus } from './index/rowJson.js';
import LiveIndex from './LiveIndex.js';
import { businessDetail, businessPage, businessPins } from './schemas.js';
import { sendJson } from './sendJson.js';

const tags = ['Businesses'];

const searchRoute = (summary, querystring, reply) => ({
  schema: { querystring, response: { 200: reply }, summary, tags },
  validatorCompiler: checkedByHandler,
});

const filtersOf = ({ query }) =>
  valid(validate(searchSchema, query, positionErrors(query)));

export default async function businessRoutes(app) {
  const live = new LiveIndex(app);
  app.addHook('onReady', () => live.start());
  app.addHook('onClose', () => live.stop());

  app.get(
    '/businesses',
    searchRoute('Search the licensed businesses', searchSchema, businessPage),
    (request, reply) => {
      const { searcher } = live;
      const filters = filtersOf(request);
      const { page = 1 } = filters;
      const found = searcher.search(filters, {
        count: PAGE_SIZE,
        skip: (page - 1) * PAGE_SIZE,
      });
      const { matchedCity, total } = found;
      return sendJson(
        request,
        reply,
        pageJson(searcher.index.json, found, { page, total, matchedCity }),
      );
    },
  );

  app.get(
    '/businesses/pins',
    searchRoute(
      'The map pins of a search',
      searchSchema.omit({ page: true }),
      businessPins,
    ),
    (request, reply) => {
      const { searcher } = live;
      const filters = filtersOf(request);
      const found = searcher.search(filters, { count: MAX_PINS, onMap: true });
      const { city = filters.city, mappable, matchedCity, total } = found;
      const center = (city && cityCenter(city)) ?? null;
      return sendJson(
        request,
        reply,
        pinsJson(searcher.index.json, found, {
          total,
          mappable,
          center,
          matchedCity,
        }),
      );
    },
  );

  app.get(
    '/businesses/:id',
    {
      schema: {
        params: z.object({ id: line('Give the id of a business.') }),
        response: { 200: businessDetail },
        summary: 'A business with its permits and public violations',
        tags,
      },
    },
    async ({ params: { id } }) => {
      const [business, violations, dataset] = await Promise.all([
        findBusiness(app.db, id),
        violationsOf(app.db, id),
        currentDataset(app.db),
      ]);
      if (!business)
        throw new Problem('not_found', { title: 'No business has that id.' });
      return {
        ...withStatus(business),
        listed: business.listed !== false,
        violations,
        violationsAsOf: dataset?.violationsAsOf ?? null,
      };
    },
  );
}
