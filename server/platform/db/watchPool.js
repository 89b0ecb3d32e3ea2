import pg from 'pg';

// Counted in ticks, not by the clock, so that a busy process of our own is not
// taken for a silent database.
const TICK_MS = 500;
const TICKS_TO_ASK = 3;
const TICKS_TO_GIVE_UP = 12;

const cutOff = (client) => client.connection.stream.destroy();

/** Calls `onAnswer` if the server says anything at all to a new connection. */
function askIfAlive(connectionString, onAnswer) {
  const client = new pg.Client({ connectionString });
  client.on('error', () => {});
  client.connect().then(
    () => client.end(onAnswer),
    (error) => error instanceof pg.DatabaseError && onAnswer(),
  );
  return client;
}

/**
 * Fails the queries of a database that has gone silent, which would otherwise
 * wait forever. A time limit on queries could not tell that from a long import.
 */
export function watchPool(pool) {
  const clients = new Set();
  let probe;
  let silentTicks = 0;
  const reset = () => (silentTicks = 0);

  pool.on('connect', (client) => clients.add(client));
  pool.on('remove', (client) => clients.delete(client));
  pool.on('release', reset);

  const timer = setInterval(() => {
    silentTicks = pool.totalCount > pool.idleCount ? silentTicks + 1 : 0;
    if (probe && silentTicks <= TICKS_TO_ASK) {
      cutOff(probe);
      probe = undefined;
    }
    if (pool.ended) clearInterval(timer);
    if (silentTicks === TICKS_TO_ASK) {
      probe = askIfAlive(pool.options.connectionString, reset);
    }
    if (silentTicks >= TICKS_TO_GIVE_UP) clients.forEach(cutOff);
  }, TICK_MS).unref();
}
