import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { DAY_MS } from '../../../rules/time.js';
import { isRecent } from '../clock.js';
import { domainOf } from '../emailAddresses.js';
import { isLoopback } from '../settings.js';
import { senderName } from './compose.js';

const SAVED_FOR_MS = 7 * DAY_MS;

export function smtpOptions(smtpUrl) {
  const { hostname, username } = new URL(smtpUrl);
  const isLocal = isLoopback(hostname);
  return {
    // Short enough that a silent server still leaves time for every retry.
    connectionTimeout: 9000,
    greetingTimeout: 9000,
    socketTimeout: 30_000,
    // A relay on this machine usually offers a certificate that nobody signed.
    ignoreTLS: isLocal,
    // A password never crosses a network in the clear.
    requireTLS: !isLocal && username !== '',
    url: smtpUrl,
  };
}

function overSmtp({ smtpUrl }) {
  const transport = nodemailer.createTransport(smtpOptions(smtpUrl));
  return (mail) => transport.sendMail(mail);
}

export const mailFolder = ({ dataDir }) => path.join(dataDir, 'mail');

/** The paths of the e-mails that a trial has saved. */
export async function savedMail(settings) {
  const folder = mailFolder(settings);
  const names = existsSync(folder) ? await readdir(folder) : [];
  return names
    .filter((name) => /\.(eml|part)$/.test(name))
    .map((name) => path.join(folder, name));
}

/** They hold sign-in codes and whole breach of peace reports, unencrypted. */
export async function deleteOldSavedMail(settings) {
  for (const file of await savedMail(settings)) {
    const { mtimeMs } = await stat(file).catch(() => ({}));
    if (!isRecent(mtimeMs, SAVED_FOR_MS)) await rm(file, { force: true });
  }
}

/** With no mail server, e-mails go to the console and to DATA_DIR/mail. */
function toConsoleAndFiles(settings) {
  const folder = mailFolder(settings);
  const transport = nodemailer.createTransport({
    buffer: true,
    newline: 'windows',
    streamTransport: true,
  });
  return async (mail, sendingId) => {
    const { message } = await transport.sendMail(mail);
    const time = new Date().toISOString().replace(/[:.]/g, '-');
    const name = path.join(folder, `${time}-${sendingId}`);
    await mkdir(folder, { mode: 0o700, recursive: true });
    await writeFile(`${name}.part`, message, { flush: true, mode: 0o600 });
    await rename(`${name}.part`, `${name}.eml`);
    console.log(
      `\n----- E-mail to ${mail.to.address} (not sent: no SMTP_URL) -----\nSubject: ${mail.subject}\n\n${mail.text}----- Saved as ${name}.eml -----\n`,
    );
  };
}

const fromOf = ({ mailFrom = 'no-reply@liquor-search.localhost' }) =>
  addressparser(mailFrom)[0];

export const hasRealSender = (settings) =>
  !/[.@]localhost$/i.test(fromOf(settings).address);

/** Connects and signs in, and sends nothing. */
export const greetMailServer = ({ smtpUrl }) =>
  nodemailer.createTransport(smtpOptions(smtpUrl)).verify();

/** Gives `deliver(message)`, which resolves once the message is accepted. */
export function createTransport(settings) {
  const transmit = (settings.smtpUrl ? overSmtp : toConsoleAndFiles)(settings);
  const { address, name } = fromOf(settings);
  return ({ html, recipient, sendingId, subject, text }) =>
    transmit(
      {
        from: { address, name: name || senderName(settings) },
        headers: { 'Auto-Submitted': 'auto-generated' },
        html,
        // The same on every try, so that a reader's mailbox can drop a double.
        messageId: `<${sendingId}@${domainOf(address)}>`,
        subject,
        text,
        to: { address: recipient, name: '' },
      },
      sendingId,
    );
}
