// Stands in for Sentry on loopback, and keeps every request that reaches it.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** An envelope is lines of JSON: its own header, then a header and a payload for each item. */
export function eventIn(envelope: string) {
  const [, item, event, ...more] = envelope.split('\n').map((line) => JSON.parse(line));
  if (item.type !== 'event' || more.length > 0) throw new Error(`Not one event: ${envelope}`);
  return event;
}

export async function startSentryListener() {
  const requests = [];
  const server = createServer(async (request, reply) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    reply.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
  });
  const listen = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();
  return {
    dsn: `http://key@127.0.0.1:${port}/1`,
    requests,
    events: () => requests.map(({ body }) => eventIn(body)),
    start: () => server.listening || listen(port),
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
