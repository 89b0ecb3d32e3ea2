import swagger from '@fastify/swagger';
import fp from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { description, version } from '../version.js';

const problem = z.looseObject({
  status: z.int(),
  code: z.string().describe('Stable, for programs.'),
  title: z.string().describe('Fit to show to a person.'),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('For a 400: a message for each wrong field.'),
});

const PROBLEM_REPLY = {
  content: { 'application/problem+json': { schema: problem } },
  description: 'An error, as RFC 9457 describes. A 429 has Retry-After.',
};

const withProblemReply = ({ schema = {}, ...route }) =>
  jsonSchemaTransform({
    ...route,
    schema: {
      ...schema,
      response: { ...schema.response, default: PROBLEM_REPLY },
    },
  });

export default fp(async (app) => {
  await app.register(swagger, {
    openapi: {
      components: {
        securitySchemes: { bearer: { scheme: 'bearer', type: 'http' } },
      },
      info: { description, title: 'Liquor Business Search Reporting', version },
      openapi: '3.1.0',
    },
    transform: withProblemReply,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
});
