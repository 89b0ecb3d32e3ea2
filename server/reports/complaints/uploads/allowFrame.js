import fp from 'fastify-plugin';
import { DEVICE_TOKEN_HEADER } from '../../../../rules/complaints.js';
import { CLIENT_TIME_HEADER } from '../../../../rules/incidents.js';
import { UPLOAD_PATHS } from '../../../../rules/uploadFrame.js';

const CORS = {
  'access-control-allow-headers': `${CLIENT_TIME_HEADER}, ${DEVICE_TOKEN_HEADER}`,
  'access-control-allow-origin': 'null',
  'access-control-expose-headers': 'retry-after',
};

/**
 * The browser app sends large uploads from a frame that has no origin. Anyone may
 * call these routes and they read no cookie, so opening them gives nothing away.
 */
export default fp(async (app) => {
  app.addHook('onRequest', async ({ routeOptions }, reply) => {
    if (UPLOAD_PATHS.includes(routeOptions.url)) reply.headers(CORS);
  });
  for (const url of UPLOAD_PATHS) {
    app.options(url, { schema: { hide: true } }, (request, reply) =>
      reply.code(204).send(),
    );
  }
});
