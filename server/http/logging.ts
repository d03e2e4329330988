// Keeps tokens, codes, addresses, names and notes out of the log, by listing what may go in.
import {
  LogController,
  type FastifyLoggerOptions,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

export type LoggerOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** These name a kind of failure, or a part of our own schema, and never a value. */
const SAFE_ERROR_FIELDS = ['code', 'syscall', 'responseCode', 'table', 'column', 'constraint'];

interface LoggedError extends Record<string, unknown> {
  type: string;
  message: string;
  stack: string;
}

/** Drizzle, pg and nodemailer all quote their input in an error's message. */
function withoutValues(thrown: unknown): LoggedError {
  const error = thrown instanceof Error ? thrown : new Error();
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: '[withheld]',
    stack: lines.filter((line) => line.startsWith('    at ')).join('\n'),
    ...Object.fromEntries(Object.entries(error).filter(([key]) => SAFE_ERROR_FIELDS.includes(key))),
    cause: error.cause ? withoutValues(error.cause) : undefined,
  };
}

export const privateLogger = (options: LoggerOptions): FastifyLoggerOptions => ({
  ...options,
  serializers: {
    // The route's pattern, since the URL of a sign-in or invite link holds its secret.
    req: (request) => ({ method: request.method, route: request.routeOptions.url }),
    err: withoutValues,
  },
});

/** Fastify would write one as a request comes in, and another as it is answered. */
export class OneLineARequest extends LogController {
  override incomingRequest = () => undefined;

  override requestCompleted(err: Error | null | undefined, req: FastifyRequest, res: FastifyReply) {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ ...line, err }, 'request errored');
    else res.log.info(line, 'request completed');
  }
}
