import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import { chooseLanguage } from '../../rules/messages/languages.js';
import { languageOf } from '../platform/http/language.js';
import { privacyNotice } from './privacyNotice.js';

const BROWSER_BUILD = path.join(import.meta.dirname, '../../app/dist');

export const hasBrowserBuild = () =>
  existsSync(path.join(BROWSER_BUILD, 'index.html'));

const HELMET = {
  contentSecurityPolicy: {
    // The defaults upgrade requests to https, which breaks a plain-http trial.
    useDefaults: false,
    directives: {
      baseUri: ["'none'"],
      connectSrc: ["'self'", 'blob:', 'data:'],
      defaultSrc: ["'self'"],
      fontSrc: ["'self'", 'data:'],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      objectSrc: ["'none'"],
      scriptSrc: ["'self'"],
      // react-native-web writes its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
    },
  },
  // It is for whatever ends TLS to say, since it binds the whole host.
  strictTransportSecurity: false,
};

// The build names each file under assets/ for its content.
const cachePolicy = (file) =>
  path.basename(path.dirname(file)) === 'assets'
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

/** What a browser opens: the app, the desk, the privacy notice and the API's reference. */
export default async function pageRoutes(app) {
  await app.register(helmet, HELMET);
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Liquor Search API' },
    uiConfig: { layout: 'BaseLayout' },
  });
  await app.register(serveFiles, {
    cacheControl: false,
    dotfiles: 'ignore',
    preCompressed: true,
    root: BROWSER_BUILD,
    setHeaders: (reply, file) =>
      reply.header('cache-control', cachePolicy(file)),
    suppressWarning: true,
  });

  const page = (url, file) =>
    app.get(url, { schema: { hide: true } }, (request, reply) =>
      reply.sendFile(file),
    );
  page('/b/:businessId', 'index.html');
  page('/b/:businessId/', 'index.html');
  page('/delete-account', 'index.html');
  page('/desk', 'desk/index.html');

  app.get('/privacy', { schema: { hide: true } }, async (request, reply) =>
    reply.type('text/html; charset=utf-8').send(
      privacyNotice({
        agencyName: app.settings.agencyName,
        contact: app.settings.privacyContact,
        language: chooseLanguage([
          String(request.query.lang),
          languageOf(request),
        ]),
        trial: await app.isTrial(),
      }),
    ),
  );
}
