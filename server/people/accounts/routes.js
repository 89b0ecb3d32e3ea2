import * as z from 'zod';
import {
  codeRequestSchema,
  preferencesSchema,
  signInSchema,
} from '../../../rules/accounts.js';
import { languageOf } from '../../platform/http/language.js';
import { requireSignIn, tokenOf } from './guards.js';
import { updateAccount } from './queries.js';
import { endSession } from './sessions.js';
import { sendSignInCode, signIn } from './signIn.js';

const TAG = 'Accounts';

const account = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  language: z.string().describe('The language of its e-mails.'),
  reviewer: z.boolean(),
  createdAt: z.string().describe('Only the day is kept.'),
});

const withLanguage = (request) => ({
  ...request.body,
  language: languageOf(request),
});

async function signedInRoutes(app) {
  requireSignIn(app, TAG);

  app.get('/account', {
    config: { rateLimit: false },
    schema: { summary: 'The signed-in account', response: { 200: account } },
    handler: (request) => request.account,
  });

  app.patch('/account', {
    schema: {
      summary: 'Choose the language of the account’s e-mails',
      body: preferencesSchema,
      response: { 200: account },
    },
    async handler(request) {
      await updateAccount(app.db, request.account.userId, request.body);
      return { ...request.account, ...request.body };
    },
  });

  app.post('/auth/sign-out', {
    schema: { summary: 'Revoke the token', response: { 204: z.undefined() } },
    async handler(request, reply) {
      await endSession(app.db, tokenOf(request));
      return reply.code(204).send();
    },
  });
}

export default async function accountRoutes(app) {
  app.post('/auth/code', {
    config: { rateLimit: { max: 60 } },
    schema: {
      summary: 'E-mail a sign-in code',
      tags: [TAG],
      body: codeRequestSchema,
      response: { 202: z.object({ sent: z.literal(true) }) },
    },
    async handler(request, reply) {
      await sendSignInCode(app, withLanguage(request));
      return reply.code(202).send({ sent: true });
    },
  });

  app.post('/auth/verify', {
    config: { rateLimit: { max: 120 } },
    schema: {
      summary: 'Trade a sign-in code for a token',
      tags: [TAG],
      body: signInSchema,
      response: { 200: z.object({ token: z.string(), account }) },
    },
    handler: (request) => signIn(app, withLanguage(request)),
  });

  app.register(signedInRoutes);
}
