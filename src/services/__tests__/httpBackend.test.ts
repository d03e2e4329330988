// Only our own server's word counts as an answer. The routes are tested by the contract suite.
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { Unreachable } from '@/data/backend';
import { createHttpBackend, createRequest } from '../httpBackend';

async function serve(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

const answering = async (status: number, body: string, headers = {}) =>
  createHttpBackend(await serve((_, reply) => reply.writeHead(status, headers).end(body))).as(
    'token',
  );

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
  [{ 'Retry-After': '42' }, 42],
  [{ 'Retry-After': 'Fri, 01 Jan 2021 00:02:00 GMT', Date: 'Fri, 01 Jan 2021 00:00:30 GMT' }, 90],
  [{ 'Retry-After': 'Fri, 01 Jan 2021 00:02:00 GMT' }, undefined],
  [{ 'Retry-After': '31536000' }, 3600],
  [{ 'Retry-After': 'soon' }, undefined],
  [{}, undefined],
])("heeds a proxy's 429 with %j", async (headers, retryAfterSeconds) => {
  const backend = await answering(429, '<html>Too Many Requests</html>', headers);
  await expect(backend.createInvite()).rejects.toMatchObject({
    problem: { code: 'throttled', retryAfterSeconds },
  });
});

it("takes a proxy's 413 as ours, so that a batch is halved and the queue goes on", async () => {
  const backend = await answering(413, '<html>Request Entity Too Large</html>');
  await expect(backend.writeEntries([])).rejects.toHaveProperty('problem.code', 'too_large');
});

it.each([
  ['never begins', () => {}],
  ['never ends', (_, reply) => reply.writeHead(200).write('{')],
  ['is cut off', (request) => request.socket.destroy()],
])('gives up on a reply that %s', async (_, listener) => {
  const request = createRequest(await serve(listener));
  await expect(request({ method: 'GET', path: '/', timeoutMs: 50 })).rejects.toThrow(Unreachable);
});
