import * as z from 'zod';
import {
  codeRequestSchema,
  preferencesSchema,
  secondFactorSchema,
  signInSchema,
} from '../../../rules/accounts.js';
import { languageOf } from '../../platform/http/language.js';
import { actAs, requireSignIn, tokenOf } from './guards.js';
import { updateAccount } from './queries.js';
import {
  passSecondFactor,
  secondFactorStep,
  setUpSecondFactor,
} from './secondFactor.js';
import { endSession } from './sessions.js';
import { sendSignInCode, signIn } from './signIn.js';

const TAG = 'Accounts';

const account = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  language: z.string().describe('The language of its e-mails.'),
  reviewer: z.boolean(),
  secondFactor: z
    .enum(['setup', 'code', 'done'])
    .optional()
    .describe(
      'For a reviewer: what this token still needs before it opens /admin.',
    ),
  createdAt: z.string().describe('Only the day is kept.'),
});

const withLanguage = (request) => ({
  ...request.body,
  language: languageOf(request),
});

const accountReply = async (db, account, token) => ({
  ...account,
  secondFactor: account.reviewer
    ? await secondFactorStep(db, token)
    : undefined,
});

async function signedInRoutes(app) {
  requireSignIn(app, TAG);
  const replyTo = (request) =>
    accountReply(app.db, request.account, tokenOf(request));

  app.get('/account', {
    config: { rateLimit: false },
    schema: { summary: 'The signed-in account', response: { 200: account } },
    handler: replyTo,
  });

  app.patch('/account', {
    schema: {
      summary: 'Change the language of the account’s e-mails, or its name',
      body: preferencesSchema,
      response: { 200: account },
    },
    async handler(request) {
      const { account: caller, body } = request;
      if (Object.keys(body).length > 0) {
        await actAs(app.db, caller, (trx) =>
          updateAccount(trx, caller.userId, body),
        );
      }
      return { ...(await replyTo(request)), ...body };
    },
  });

  app.post('/auth/second-factor/setup', {
    schema: {
      summary: 'Make a reviewer’s key for an authenticator app',
      description:
        'Each call replaces the key, until a code has confirmed one. After that it is a 409, until the operator runs `reviewer reset`.',
      response: {
        200: z.object({
          uri: z
            .string()
            .describe('`otpauth://`, with SHA-1, 6 digits and 30 seconds.'),
        }),
      },
    },
    handler: async (request) => ({
      uri: await setUpSecondFactor(app, tokenOf(request)),
    }),
  });

  app.post('/auth/second-factor', {
    schema: {
      summary: 'Give a reviewer’s code from the authenticator app',
      description:
        'The token then opens /admin, until 12 hours after its sign-in. A code works once. After 10 wrong ones in a day, the reply is 429.',
      body: secondFactorSchema,
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      await passSecondFactor(app, tokenOf(request), request.body.code);
      return reply.code(204).send();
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
    async handler(request) {
      const { account, token } = await signIn(app, withLanguage(request));
      return { account: await accountReply(app.db, account, token), token };
    },
  });

  app.register(signedInRoutes);
}
