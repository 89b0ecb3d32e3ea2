import { createServer } from 'node:http';
import { listen } from '../../support/loopback.js';

/** A loopback server for the length of a test file. */
export function serve(handler) {
  const server = createServer(handler);
  const address = {};
  beforeAll(async () => {
    address.url = `http://127.0.0.1:${await listen(server)}`;
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return address;
}
