const OUTAGE_CODE = new RegExp(
  [
    // SQLite: locked for too long, disk full, or the file cannot be used.
    '^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY|CORRUPT|NOTADB|NOMEM|PROTOCOL)',
    // PostgreSQL: connection, credentials, database gone, read-only standby,
    // rolled back, out of resources, lock not had, shutting down, input/output.
    '^(08...|28...|3D000|25006|40...|53...|55P03|57...|58...)$',
    '^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|NOSPC)$',
  ].join('|'),
);

// node-postgres gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;

/** Whether the database failed for a reason that the request had no part in. */
export const isOutage = ({ code, message }) =>
  OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
