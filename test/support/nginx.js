import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { eventually } from './eventually.js';
import { makeTempFolder, removeFolder } from './folders.js';
import { freePort } from './loopback.js';

const program = [...process.env.PATH.split(path.delimiter), '/usr/sbin']
  .map((folder) => path.join(folder, 'nginx'))
  .find((file) => existsSync(file));

/** Why suites that need nginx are skipped, or false. CI never skips. */
export const skipNginx =
  !program && process.env.CI !== 'true' && 'nginx is not installed.';

const TEMP_PATHS = ['client_body', 'fastcgi', 'proxy', 'scgi', 'uwsgi'];
const SELF_SIGNED =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -subj /CN=localhost -keyout key.pem -out cert.pem';

/**
 * Runs nginx in front of `target` with the manual's configuration, of which only
 * the addresses and the certificate are replaced. `change(text)` can alter more.
 */
export async function startNginx(target, change = (text) => text) {
  const folder = makeTempFolder();
  const port = await freePort();
  execFileSync('openssl', SELF_SIGNED.split(' '), {
    cwd: folder,
    stdio: 'ignore',
  });
  const [, manual] = /```nginx\n(.*?)```/s.exec(
    readFileSync('docs/operating.md', 'utf8'),
  );
  const site = change(manual)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/(ssl_certificate) +\S+;/, '$1 cert.pem;')
    .replace(/(ssl_certificate_key) +\S+;/, '$1 key.pem;')
    .replaceAll('http://127.0.0.1:3000', target);
  writeFileSync(
    path.join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
     http { access_log off; ${TEMP_PATHS.map((name) => `${name}_temp_path ${name};`).join(' ')} ${site} }`,
  );

  const child = spawn(
    program,
    ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const ended = once(child, 'close');
  // It writes this once it listens.
  await eventually(() => existsSync(path.join(folder, 'nginx.pid')), 'nginx');

  return {
    async stop() {
      child.kill();
      await ended;
      removeFolder(folder);
    },
    url: `https://127.0.0.1:${port}`,
  };
}
