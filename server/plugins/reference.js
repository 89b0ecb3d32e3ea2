import swagger from '@fastify/swagger';
import fp from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { description, version } from '../version.js';

export default fp(async (app) => {
  await app.register(swagger, {
    openapi: {
      components: {
        securitySchemes: { bearer: { scheme: 'bearer', type: 'http' } },
      },
      info: { description, title: 'Liquor Business Search Reporting', version },
      openapi: '3.1.0',
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
});
