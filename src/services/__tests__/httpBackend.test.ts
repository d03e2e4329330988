// Only our own server's word counts as an answer. The routes are tested by the contract suite.
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { Unreachable } from '../backend';
import { createHttpBackend, createRequest } from '../httpBackend';

async function serve(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

const answering = async (status: number, body: string) =>
  createHttpBackend(await serve((_, reply) => reply.writeHead(status).end(body))).as('token');

const problem = (code: string) => JSON.stringify({ error: { code, message: 'No' } });

it.each([
  ["a captive portal's page", 200, '<html>Accept our terms</html>'],
  ['JSON of another shape', 200, '{"ok":true}'],
  ['an empty 200', 200, ''],
  ["a proxy's 401", 401, '{"error":"Unauthorized"}'],
  ["a proxy's 403", 403, 'Forbidden'],
  ['a code under the wrong status', 502, problem('not_found')],
  ['our own 500', 500, problem('server_error')],
])('takes %s for no answer', async (_, status, body) => {
  const backend = await answering(status, body);
  await expect(backend.write({ type: 'saveProfile' })).rejects.toThrow(Unreachable);
  await expect(backend.deleteAccount()).rejects.toThrow(Unreachable);
});

it.each([
  [429, { code: 'throttled', message: 'Wait', retryAfterSeconds: 9 }],
  [503, { code: 'mail_unavailable', message: 'No mail' }],
])('passes on the reason in a %d of ours', async (status, error) => {
  const backend = await answering(status, JSON.stringify({ error }));
  await expect(backend.createInvite()).rejects.toMatchObject({ name: 'Refusal', problem: error });
});

it.each([
  ['never begins', () => {}],
  ['never ends', (_, reply) => reply.writeHead(200).write('{')],
  ['is cut off', (request) => request.socket.destroy()],
])('gives up on a reply that %s', async (_, listener) => {
  const request = createRequest(await serve(listener));
  await expect(request({ method: 'GET', path: '/', timeoutMs: 50 })).rejects.toThrow(Unreachable);
});
