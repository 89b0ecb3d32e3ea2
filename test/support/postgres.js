import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { makeTempFolder, removeFolder } from './folders.js';
import { freePort } from './loopback.js';

const DEBIAN = '/usr/lib/postgresql';

const bin = [
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN) : []).map((version) =>
    path.join(DEBIAN, version, 'bin'),
  ),
  ...process.env.PATH.split(path.delimiter),
].find((folder) => existsSync(path.join(folder, 'initdb')));

/** Why suites that need PostgreSQL are skipped, or false. */
export const skipPostgres =
  process.env.TEST_DATABASE !== 'postgres' && 'TEST_DATABASE is not postgres.';

/** Runs a client such as pg_dump, and resolves to what it printed. */
export async function runTool(tool, ...args) {
  const options = { maxBuffer: Infinity };
  return (await promisify(execFile)(path.join(bin, tool), args, options))
    .stdout;
}

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { gid: id('-g'), uid: id('-u') };
}

/**
 * Starts a PostgreSQL of its own on loopback. `halt()` and `resume()` make an
 * outage; `stop()` ends it and deletes its files.
 */
export async function startPostgres({ fsync = false } = {}) {
  if (!bin) throw new Error('PostgreSQL is not installed.');
  const folder = makeTempFolder();
  const user = owner();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const env = {
    ...process.env,
    PGDATA: path.join(folder, 'data'),
    PGHOST: '127.0.0.1',
    PGPORT: String(port),
    PGUSER: 'postgres',
  };
  const run = (tool, ...args) =>
    promisify(execFile)(path.join(bin, tool), args, {
      cwd: folder,
      env,
      ...user,
    });
  const options = `-h 127.0.0.1 -k ${folder} -N 500 -c fsync=${fsync}`;
  const resume = () => run('pg_ctl', 'start', '-l', 'log', '-o', options);
  const halt = () => run('pg_ctl', 'stop', '-m', 'immediate');

  await run(
    'initdb',
    ...'-A trust -U postgres -E UTF8 --no-locale --no-sync'.split(' '),
  );
  await resume();

  let databases = 0;
  return {
    halt,
    /** Makes an empty database, and resolves to its URL. */
    async newDatabase() {
      const name = `test${(databases += 1)}`;
      await run('createdb', name);
      return `postgres://postgres@127.0.0.1:${port}/${name}`;
    },
    /** Freezes it, as a paused machine is. Call what this gives to thaw it. */
    pause() {
      const pidFile = path.join(env.PGDATA, 'postmaster.pid');
      const [parent] = readFileSync(pidFile, 'utf8').split('\n');
      process.kill(parent, 'SIGSTOP');
      const children = String(execFileSync('pgrep', ['-P', parent]));
      const signal = (name) => {
        for (const pid of [...children.match(/\d+/g), parent])
          process.kill(pid, name);
      };
      signal('SIGSTOP');
      return () => signal('SIGCONT');
    },
    resume,
    async stop() {
      if (existsSync(path.join(env.PGDATA, 'postmaster.pid'))) await halt();
      removeFolder(folder);
    },
  };
}
