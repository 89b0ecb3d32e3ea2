import pino from 'pino';

// A database error's other properties repeat the values of its query, and a
// request's address and URL say who asked for what. Neither is ever logged.
const describeError = (error) => ({
  code: error.code,
  message: error.message,
  stack: error.stack,
  type: error.name,
});

const describeRequest = (request) => ({
  method: request.method,
  route: request.routeOptions?.url,
});

const withoutQueryStrings = (line) => line.replace(/\?\w+=[^\s"\\]*/g, '');

export const createLogger = (destination) =>
  pino(
    {
      base: undefined,
      hooks: { streamWrite: withoutQueryStrings },
      serializers: {
        err: describeError,
        error: describeError,
        req: describeRequest,
        res: ({ statusCode }) => ({ statusCode }),
      },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
