import path from 'node:path';
import { DEFAULT_BREACH_CHANNEL } from '../rules/regulator.js';

export const readSettings = (env) => ({
  agencyName: env.AGENCY_NAME || undefined,
  breachChannel: env.BREACH_CHANNEL || DEFAULT_BREACH_CHANNEL,
  databaseUrl: env.DATABASE_URL || undefined,
  dataDir: path.resolve(env.DATA_DIR || 'data'),
  host: env.HOST || '127.0.0.1',
  licenseAppToken: env.LICENSE_APP_TOKEN || undefined,
  licenseSource: env.LICENSE_SOURCE || undefined,
  mailFrom: env.MAIL_FROM || undefined,
  port: Number(env.PORT || 3000),
  rateLimitPerMinute: Number(env.RATE_LIMIT_PER_MINUTE || 6000),
  smtpUrl: env.SMTP_URL || undefined,
  trustProxy: env.TRUST_PROXY || false,
});
