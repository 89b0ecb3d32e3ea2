import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { listen } from './loopback.js';

const LOGIN_PAGE =
  '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to use the network</h1>';

async function forward(target, { body, headers, method, url }) {
  const request = http.request(target + url, { agent: false, headers, method });
  const [answer] = await once(request.end(body), 'response');
  return { answer, body: await buffer(answer) };
}

const FAULTS = {
  async dropReply(target, sent, response) {
    sent.status = (await forward(target, sent)).answer.statusCode;
    response.destroy();
  },
  async holdReply(target, sent) {
    sent.status = (await forward(target, sent)).answer.statusCode;
  },
  async loginPage(target, sent, response) {
    response.writeHead(200, { 'content-type': 'text/html' }).end(LOGIN_PAGE);
  },
  /** As the server answers when its disk is nearly full. */
  async noRoom(target, sent, response) {
    const problem = { code: 'no_room_for_photos', status: 507, title: 'Full' };
    response
      .writeHead(507, { 'content-type': 'application/problem+json' })
      .end(JSON.stringify(problem));
  },
  async pass(target, sent, response) {
    const { answer, body } = await forward(target, sent);
    sent.status = answer.statusCode;
    response.writeHead(answer.statusCode, answer.headers).end(body);
  },
  async refuse(target, sent, response) {
    response.destroy();
  },
  async stall() {},
  async tooLarge(target, sent, response) {
    response.writeHead(413, { 'content-type': 'text/html' }).end('Too large');
  },
  async unavailable(target, sent, response) {
    response.writeHead(503, { 'content-type': 'text/html' }).end('Down');
  },
};

/**
 * A loopback proxy in front of `target` that plays a bad network. `requests`
 * holds each one as sent: `{ method, url, headers, body, fault, status }`.
 */
export async function startFaultyProxy(target) {
  const requests = [];
  let chooseFault = () => 'pass';

  async function handle(request, response) {
    const { headers, method, url } = request;
    const sent = { body: await buffer(request), headers, method, url };
    sent.fault = (await chooseFault(sent)) || 'pass';
    requests.push(sent);
    // Browsers silently repeat a request that fails on a reused connection.
    response.shouldKeepAlive = false;
    await FAULTS[sent.fault](target, sent, response);
  }

  const server = http.createServer((request, response) =>
    handle(request, response).catch(() => response.destroy()),
  );
  const port = await listen(server);

  return {
    /** Lets a request that a fault has kept from the server reach it after all. */
    deliverLate: async (sent) =>
      (await forward(target, sent)).answer.statusCode,
    requests,
    /** Takes a key of FAULTS, or a function that picks one for each request. */
    set(fault) {
      chooseFault = typeof fault === 'function' ? fault : () => fault;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
    url: `http://127.0.0.1:${port}`,
  };
}
