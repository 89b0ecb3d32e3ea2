import fp from 'fastify-plugin';
import { isOutage } from '../db/outages.js';
import { invalidInput, Problem } from '../problems.js';

const UNREADABLE = {
  FST_ERR_BAD_URL: { path: 'The address is not valid.' },
  FST_ERR_CTP_BODY_TOO_LARGE: { body: 'The request is too large.' },
  FST_ERR_CTP_EMPTY_JSON_BODY: { body: 'The JSON body is empty.' },
  FST_ERR_CTP_INVALID_JSON_BODY: { body: 'The body is not valid JSON.' },
  FST_ERR_CTP_INVALID_MEDIA_TYPE: {
    body: 'This request does not take that content type.',
  },
  FST_ERR_MAX_PARAM_LENGTH: { path: 'The address is too long.' },
};

function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error.statusCode === 404) return new Problem('not_found');
  if (error.statusCode < 500) {
    return invalidInput(
      UNREADABLE[error.code] ?? { body: 'The request could not be read.' },
    );
  }
  return isOutage(error)
    ? new Problem('unavailable', { retryAfter: 5 })
    : new Problem('internal_error');
}

// A client that is still sending when the connection closes sees a network
// error, not the refusal. So the rest is read and thrown away.
function discardBody(request, reply) {
  request.raw.unpipe().resume();
  reply.removeHeader('connection');
}

export function replyWithProblem(error, request, reply) {
  discardBody(request, reply);
  const problem = toProblem(error);
  if (problem !== error && problem.statusCode >= 500) {
    request.log.error({ err: error, req: request }, 'A request failed.');
  }
  if (problem.retryAfter) reply.header('retry-after', problem.retryAfter);
  if (problem.statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(problem.statusCode)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify(problem.body));
}

export default fp(async (app) => {
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler((request, reply) =>
    replyWithProblem(new Problem('not_found'), request, reply),
  );
});
