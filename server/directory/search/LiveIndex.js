import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { currentDataset } from '../licenses/queries.js';
import { collectGarbage } from './index/memory.js';
import { versionsReader } from './queries.js';
import { readIndex } from './readIndex.js';
import Searcher from './Searcher.js';

const POLL_MS = 250;
const RETRY_MS = 3000;

// So few are indexed in far less time than a worker takes to start.
const FEW_ROWS = 1000;

// Enough for ten times the state's file. Under a limit V8 collects garbage sooner.
const HEAP_LIMITS = {
  maxOldGenerationSizeMb: 800,
  maxYoungGenerationSizeMb: 48,
};

/** Keeps `searcher` in step with the database. The old one answers while a new one is built. */
export default class LiveIndex {
  searcher;
  #readVersions;
  #versions = {};
  #worker;
  #following;
  #stopping = new AbortController();

  constructor({ db, log, settings }) {
    Object.assign(this, { db, log, settings });
    this.#readVersions = versionsReader(db);
  }

  async start() {
    await this.#catchUp();
    this.#following = this.#follow();
  }

  async stop() {
    this.#stopping.abort();
    await this.#worker?.terminate();
    await this.#following;
  }

  async #follow() {
    const { signal } = this.#stopping;
    for (let wait = POLL_MS; !signal.aborted;) {
      try {
        await sleep(wait, undefined, { ref: false, signal });
        await this.#catchUp();
        wait = POLL_MS;
      } catch (error) {
        if (wait === POLL_MS && !signal.aborted) {
          this.log.error(
            { err: error },
            'Search could not be brought up to date.',
          );
        }
        wait = RETRY_MS;
      }
    }
  }

  async #catchUp() {
    const versions = await this.#readVersions();
    const isNew = versions.index !== this.#versions.index;
    if (!isNew && versions.violations === this.#versions.violations) return;
    const dataset = await currentDataset(this.db);
    const task = { expectedRows: dataset?.businesses ?? 0, withIndex: isNew };
    const isSmall = task.expectedRows < FEW_ROWS;
    const { index, summaries } = await (isSmall
      ? readIndex(this.db, task)
      : this.#readInWorker(task));
    const searcher = isNew ? new Searcher(index) : this.searcher;
    searcher.setCases(summaries, dataset?.violationsAsOf);
    this.searcher = searcher;
    this.#versions = versions;
    if (isNew && !isSmall && this.#following) collectGarbage();
  }

  async #readInWorker(task) {
    const { signal } = this.#stopping;
    signal.throwIfAborted();
    const { databaseUrl, dataDir } = this.settings;
    this.#worker = new Worker(new URL('indexWorker.js', import.meta.url), {
      resourceLimits: HEAP_LIMITS,
      workerData: { ...task, settings: { databaseUrl, dataDir } },
    });
    const built = once(this.#worker, 'message', { signal });
    this.#worker.on('error', () => {});
    return (await built)[0];
  }
}
