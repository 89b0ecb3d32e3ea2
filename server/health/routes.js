import * as z from 'zod';
import { currentDataset } from '../directory/licenses/queries.js';
import { mailWarnings } from '../platform/mail/outbox.js';
import { version } from '../platform/version.js';
import { serviceSteps } from './steps.js';

const schema = {
  summary: 'Get the state of the server and its data',
  description: 'Answers 503 when the database cannot be reached.',
  tags: ['Server'],
  response: {
    200: z.object({
      status: z.literal('ok'),
      trial: z.boolean(),
      businesses: z.number(),
      permits: z.number(),
      dataAsOf: z.string().nullable(),
      warnings: z.array(z.string()),
      sample: z.boolean(),
      agencyName: z.string().nullable(),
      breachChannel: z.string(),
      version: z.string(),
    }),
  },
};

export default async function healthRoutes(app) {
  const { db, settings } = app;

  // Phones ask this to learn whether they are online. A 429 would tell them no,
  // and block a breach of peace report.
  app.get('/health', { config: { rateLimit: false }, schema }, async () => {
    const [dataset, trial, steps, ofMail] = await Promise.all([
      currentDataset(db),
      app.isTrial(),
      serviceSteps(db, settings),
      mailWarnings(db),
    ]);
    return {
      status: 'ok',
      trial,
      businesses: dataset?.businesses ?? 0,
      permits: dataset?.permits ?? 0,
      dataAsOf: dataset?.asOf ?? null,
      warnings: [
        ...steps.flatMap(({ faults, watched }) => (watched ? faults : [])),
        ...ofMail,
      ],
      sample: Boolean(dataset?.sample),
      agencyName: settings.agencyName ?? null,
      breachChannel: settings.breachChannel,
      version,
    };
  });
}
