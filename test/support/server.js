import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { eventually } from './eventually.js';
import { makeTempFolder, removeFolder } from './folders.js';
import { withSharedKey } from './keys.js';

const CLI = [process.execPath, path.resolve('server/cli.js')];
const CLI_ON_BARE_SAMPLE = [
  process.execPath,
  path.resolve('test/support/withBareSample.js'),
];

function launch(args, env, [program, ...prefix] = CLI) {
  const child = spawn(program, [...prefix, ...args], {
    env: { PATH: process.env.PATH, ...withSharedKey(env) },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const run = { child, stderr: '', stdout: '' };
  for (const name of ['stderr', 'stdout']) {
    child[name].setEncoding('utf8').on('data', (text) => (run[name] += text));
  }
  run.ended = once(child, 'close').then(([code]) => {
    run.hasEnded = true;
    return { code, stderr: run.stderr, stdout: run.stdout };
  });
  return run;
}

/** Runs `liquor-search` to its end. Resolves to `{ code, stderr, stdout }`. */
export const runCommand = (args, env) => launch(args, env).ended;

/**
 * Runs `liquor-search start` in a child process, on a free port, with a
 * temporary DATA_DIR and no per-address limits unless `settings` says otherwise.
 */
export async function startServer(
  settings = {},
  { command, sampleReports = true } = {},
) {
  const env = { PORT: '0', RATE_LIMIT_PER_MINUTE: '0', ...settings };
  env.DATA_DIR ??= makeTempFolder();
  const runs = [];

  async function boot() {
    const run = launch(
      ['start'],
      env,
      command ?? (sampleReports ? CLI : CLI_ON_BARE_SAMPLE),
    );
    runs.push(run);
    const address = await eventually(
      () => {
        if (run.hasEnded) throw new Error(`The server ended: ${run.stderr}`);
        return /running at (http\S+)\s/.exec(run.stdout)?.[1];
      },
      'the server to start',
      120_000,
    );
    env.PORT = new URL(address).port;
    return address;
  }

  function end(signal) {
    runs.at(-1).child.kill(signal);
    return runs.at(-1).ended;
  }

  return {
    dataDir: env.DATA_DIR,
    /** True until it is stopped or restarted. */
    isFirstRun: () => !runs[0].hasEnded,
    /** Ends it with SIGKILL and keeps its data. */
    kill: () => end('SIGKILL'),
    /** All that it has printed, across restarts. */
    log: () => runs.map(({ stderr, stdout }) => stdout + stderr).join(''),
    pid: () => runs.at(-1).child.pid,
    /** Stops it if it runs, then starts it on the same port and data. */
    async restart(changes) {
      await end('SIGTERM');
      Object.assign(env, changes);
      await boot();
    },
    /** Runs another command with the same settings. */
    run: (...args) => launch(args, env, command).ended,
    /** Ends it with SIGTERM and deletes the temporary DATA_DIR. */
    async stop() {
      const result = await end('SIGTERM');
      if (!settings.DATA_DIR) removeFolder(env.DATA_DIR);
      return result;
    },
    url: await boot(),
  };
}
