import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import {
  claimRefresh,
  currentDataset,
  lastRefreshFailure,
  releaseRefresh,
} from '../directory/licenses/queries.js';
import { isRecent } from '../platform/clock.js';

const RETRY_MS = { withData: HOUR_MS, withoutData: 5 * MINUTE_MS };

function startImport(settings) {
  const child = fork(new URL('child.js', import.meta.url), { execArgv: [] });
  const outcome = new Promise((resolve) => {
    let answer;
    child.on('message', (message) => (answer = message));
    child.on('error', (error) => resolve({ crash: error.stack }));
    child.on('close', (code, signal) =>
      resolve(answer ?? { crash: `It ended with ${signal ?? code}.` }),
    );
  });
  child.send(settings);
  return { child, outcome };
}

/** Imports LICENSE_SOURCE when the data is a day old, on one node at a time. */
export default class Refresher {
  #node = randomUUID();
  // The failure that was on record when this node started.
  #earlierFailure;
  #running;
  #stopped = false;

  /** Settles when the latest refresh that this node started is over. */
  finished = Promise.resolve();

  constructor({ db, log, settings }) {
    Object.assign(this, { db, log, settings });
  }

  /** Call every few seconds: it starts a refresh, or keeps the claim on one. */
  async tick(now = Date.now()) {
    if (this.#running) {
      await claimRefresh(this.db, this.#node, now);
      return;
    }
    if (!(await this.#isDue(now))) return;
    if (!(await claimRefresh(this.db, this.#node, now))) return;
    // Another node may have finished between the look and the claim.
    if (!(await this.#isDue(now)) || this.#stopped) {
      await releaseRefresh(this.db, this.#node);
      return;
    }
    this.finished = this.#refresh().catch((err) =>
      this.log.error({ err }, 'The outcome of the refresh was not recorded.'),
    );
  }

  async stop() {
    this.#stopped = true;
    this.#running?.child.kill();
    await this.finished;
  }

  async #isDue(now) {
    const dataset = await currentDataset(this.db);
    const hasData = dataset && !dataset.sample;
    if (hasData && isRecent(dataset.importedAt, DAY_MS, now)) return false;
    // A restart tries again at once: the operator may have mended the cause.
    const { failedAt } = await lastRefreshFailure(this.db);
    this.#earlierFailure ??= failedAt ?? '';
    const wait = hasData ? RETRY_MS.withData : RETRY_MS.withoutData;
    return failedAt === this.#earlierFailure || !isRecent(failedAt, wait, now);
  }

  async #refresh() {
    this.log.info('Refreshing the license data.');
    this.#running = startImport(this.settings);
    const { crash, refusal, report } = await this.#running.outcome;
    this.#running = undefined;
    let failure;
    if (report) {
      this.log.info(`Refreshed the license data. ${report}`);
    } else if (!this.#stopped) {
      this.log.error(`The license refresh failed. ${refusal ?? crash}`);
      failure = {
        failedAt: new Date().toISOString(),
        failure: this.#fitForPublic(refusal),
      };
    }
    await releaseRefresh(this.db, this.#node, failure);
  }

  // Anyone can read /health.
  #fitForPublic(refusal = "The server's log has the cause.") {
    const [cause] = refusal.split('\n');
    return cause.replaceAll(this.settings.licenseSource, 'LICENSE_SOURCE');
  }
}
