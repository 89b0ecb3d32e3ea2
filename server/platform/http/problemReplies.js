import fp from 'fastify-plugin';
import { isOutage } from '../db/outages.js';
import { invalidInput, Problem } from '../problems.js';
import { languageOf } from './language.js';

const UNREADABLE = {
  FST_ERR_BAD_URL: { path: 'requests.badAddress' },
  FST_ERR_CTP_BODY_TOO_LARGE: { body: 'requests.tooLarge' },
  FST_ERR_CTP_EMPTY_JSON_BODY: { body: 'requests.emptyJson' },
  FST_ERR_CTP_INVALID_JSON_BODY: { body: 'requests.badJson' },
  FST_ERR_CTP_INVALID_MEDIA_TYPE: { body: 'requests.wrongType' },
  FST_ERR_MAX_PARAM_LENGTH: { path: 'requests.longAddress' },
};

function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error.statusCode === 404) return new Problem('not_found');
  if (error.statusCode < 500) {
    return invalidInput(
      UNREADABLE[error.code] ?? { body: 'requests.unreadable' },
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
  const problem = toProblem(error);
  if (problem.code === 'upload_stalled') reply.header('connection', 'close');
  else discardBody(request, reply);
  if (problem !== error && problem.statusCode >= 500) {
    request.log.error({ err: error, req: request }, 'A request failed.');
  }
  if (problem.retryAfter) reply.header('retry-after', problem.retryAfter);
  if (problem.statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(problem.statusCode)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify(problem.bodyIn(languageOf(request))));
}

export default fp(async (app) => {
  app.setErrorHandler(async (error, request, reply) => {
    const isUnexplained = toProblem(error).code === 'internal_error';
    const isOutdated = isUnexplained && (await app.databaseVersion.check());
    const cause = isOutdated ? new Problem('newer_database') : error;
    replyWithProblem(cause, request, reply);
    return reply;
  });
  app.setNotFoundHandler((request, reply) =>
    replyWithProblem(new Problem('not_found'), request, reply),
  );
});
