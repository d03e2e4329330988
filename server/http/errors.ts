// Gives every failure, ours or Fastify's, the API's one error shape.
import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, STATUS_BY_CODE, type Problem } from '@core/api/errors';

const UNREADABLE: Problem = {
  code: 'invalid',
  message: 'The request could not be read. A body must be JSON, sent as application/json',
};

function problemOf(error: FastifyError | Refusal): Problem {
  if (error instanceof Refusal) return error.problem;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return { code: 'too_large', message: 'The body is too large' };
  if (statusCode >= 400 && statusCode < 500) return UNREADABLE;
  return { code: 'server_error', message: 'Something went wrong on the server' };
}

function sendProblem(reply: FastifyReply, problem: Problem) {
  if (problem.retryAfterSeconds) reply.header('Retry-After', problem.retryAfterSeconds);
  reply.status(STATUS_BY_CODE[problem.code]).send({ error: problem });
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const problem = problemOf(error);
  if (problem.code === 'server_error') request.log.error({ err: error }, 'request failed');
  sendProblem(reply, problem);
}

export function sendNotFound(_request: FastifyRequest, reply: FastifyReply) {
  sendProblem(reply, { code: 'not_found', message: 'No such route' });
}

/** For what Node could not take as an HTTP request, where there is only a socket to answer on. */
export function sendUnreadableRequest({ code }: { code?: string }, socket: Socket) {
  // A stalled upload gets no answer: a device would take a 400 as final, and not try again.
  if (socket.writable && code?.startsWith('HPE_') && code !== 'HPE_INVALID_EOF_STATE') {
    const body = JSON.stringify({ error: UNREADABLE });
    socket.write(
      'HTTP/1.1 400 Bad Request\r\nConnection: close\r\nContent-Type: application/json\r\n' +
        `Content-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
