import net from 'node:net';
import path from 'node:path';
import * as z from 'zod';
import { optional } from '../../rules/fields.js';
import { DEFAULT_BREACH_CHANNEL } from '../../rules/regulator.js';
import OperatorError from './OperatorError.js';

// No message repeats the wrong value, since a URL may hold a password.

const text = z.string().trim();

const wholeNumber = (max, message) =>
  text
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().max(max, message));

const url = (protocols, message) =>
  text.refine(
    (value) =>
      protocols.includes(URL.parse(value)?.protocol) && URL.parse(value).host,
    message,
  );

export const isLoopback = (host) =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isProxyAddress(entry) {
  const [, address, bits = 1] = /^([^/]*)(?:\/(\d+))?$/.exec(entry) ?? [];
  const maxBits = { 4: 32, 6: 128 }[net.isIP(address ?? '')];
  return PROXY_RANGES.includes(entry) || (bits >= 1 && bits <= maxBits);
}

/** What Fastify's `trustProxy` takes, or undefined for a wrong value. */
function readProxies(value) {
  if (['off', 'false', 'no', '0'].includes(value)) return false;
  // To believe every sender would let a client state any address it likes.
  if (['on', 'true', 'yes', '1'].includes(value))
    return ['loopback', 'uniquelocal'];
  const entries = value.split(/[\s,]+/).filter(Boolean);
  return entries.every(isProxyAddress) ? entries : undefined;
}

const VARIABLES = {
  AGENCY_NAME: text,
  BREACH_CHANNEL: text,
  DATA_DIR: text,
  DATABASE_URL: text.regex(
    /^postgres(ql)?:\/\//,
    'must be a PostgreSQL URL, like postgres://user:password@host/database.',
  ),
  HOST: text.refine(
    (value) => net.isIP(value) || /^[\w.-]+$/.test(value),
    'must be an IP address or a host name with no port, like 0.0.0.0.',
  ),
  KEY_FILE: text,
  LICENSE_APP_TOKEN: text.regex(/^[!-~]+$/, 'must be one word of plain text.'),
  LICENSE_SOURCE: text.refine(
    (value) =>
      !value.includes('://') ||
      (/^https?:/i.test(value) && URL.canParse(value)),
    'must be the path of a file, or an http or https URL.',
  ),
  MAIL_FROM: text.regex(
    /^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
    'must be an e-mail address, like reports@agency.example or Agency <reports@agency.example>.',
  ),
  PORT: wholeNumber(65_535, 'must be a whole number from 0 to 65535.'),
  PRIVACY_CONTACT: text,
  PUBLIC_URL: url(
    ['http:', 'https:'],
    'must be the address that people open, like https://reports.agency.example.',
  ),
  RATE_LIMIT_PER_MINUTE: wholeNumber(
    Number.MAX_SAFE_INTEGER,
    'must be a whole number, or 0 for no limit.',
  ),
  SMTP_URL: url(
    ['smtp:', 'smtps:'],
    'must be an smtp:// or smtps:// URL, like smtp://127.0.0.1:2525.',
  ),
  TRUST_PROXY: text
    .toLowerCase()
    .transform(readProxies)
    .refine(
      (proxies) => proxies !== undefined,
      "must be off, on, or the proxies' addresses, like 127.0.0.1,10.0.0.0/8.",
    ),
};

const schema = z.object(
  Object.fromEntries(
    Object.entries(VARIABLES).map(([name, type]) => [name, optional(type)]),
  ),
);

/** Reads environment variables. Throws a sentence for each one that is wrong. */
export function readSettings(env) {
  const { data, error } = schema.safeParse({ ...env });
  if (error) {
    throw new OperatorError(
      error.issues.map((issue) => `${issue.path} ${issue.message}`).join('\n'),
    );
  }
  const dataDir = path.resolve(data.DATA_DIR ?? 'data');
  const ownKey = data.DATABASE_URL
    ? undefined
    : path.join(dataDir, 'liquor-search.key');
  const host = data.HOST ?? '127.0.0.1';
  return {
    agencyName: data.AGENCY_NAME,
    breachChannel: data.BREACH_CHANNEL ?? DEFAULT_BREACH_CHANNEL,
    databaseUrl: data.DATABASE_URL,
    dataDir,
    host,
    keyFile: data.KEY_FILE ? path.resolve(data.KEY_FILE) : ownKey,
    licenseAppToken: data.LICENSE_APP_TOKEN,
    licenseSource: data.LICENSE_SOURCE,
    mailFrom: data.MAIL_FROM,
    port: data.PORT ?? 3000,
    privacyContact: data.PRIVACY_CONTACT,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE ?? 6000,
    smtpUrl: data.SMTP_URL,
    trustProxy: data.TRUST_PROXY ?? (isLoopback(host) && ['loopback']),
  };
}
