// A real server for a test file, and people who call it over HTTP.
import { randomUUID } from 'node:crypto';
import { afterAll, expect, vi } from 'vitest';
import { STATUS_BY_CODE } from '@core/api/errors';
import { syncPage } from '@core/api/sync';
import { applyChanges } from '@core/model/applyChanges';
import { startRealServer } from '../../../test/support/realServer';
import { WaitingRoom } from '../../sync/waitingRoom';
import { petBody } from './bodies';
import { clock, rewind } from './clock';

export const newAddress = () => `${randomUUID()}@example.com`;

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const refused = (code, details = {}) => ({
  status: STATUS_BY_CODE[code],
  body: { error: { code, message: expect.any(String), ...details } },
});

/** Each reply's error code, or `ok`, sorted. */
export const outcomesOf = async (replies) =>
  (await Promise.all(replies)).map(({ body }) => body?.error?.code ?? 'ok').sort();

export const idsIn = (changes, name) =>
  changes.filter(({ collection }) => collection === name).map(({ record }) => record.id);

export function client(url, token?) {
  async function send(route, body?, headers = {}) {
    const [method, path] = route.split(' ');
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const { status, headers: replyHeaders } = response;
    return {
      status,
      headers: replyHeaders,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  async function ok(route, body?) {
    const reply = await send(route, body);
    if (reply.status >= 300) throw new Error(`${route}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async function pull(since = '', wait = 0) {
    const page = await ok(`GET /sync?${new URLSearchParams({ since, wait })}`);
    // Parsing drops unknown fields, so this also shows that no column slips out.
    expect(page).toEqual(syncPage.parse(page));
    return page;
  }

  /** Pulls to the end, folding each page into the files as a device does. */
  async function catchUp({ cursor = '', files = {}, changes = [] } = {}) {
    const page = await pull(cursor);
    const device = {
      ...page,
      files: applyChanges(files, page.changes),
      changes: [...changes, ...page.changes],
    };
    return page.more ? catchUp(device) : device;
  }

  /** Resolves once a pull is waiting on the server. Its `reply` fails unless something wakes it. */
  async function startWaiting() {
    const { cursor } = await catchUp();
    const wait = vi.spyOn(WaitingRoom.prototype, 'wait');
    const hasLooked = new Promise((resolve) => {
      wait.mockImplementation(function (request) {
        wait.mockRestore();
        // Longer than any test may take, so that running out of time cannot pass for a wake-up.
        return this.wait({ ...request, seconds: 600, look: () => request.look().finally(resolve) });
      });
    });
    const reply = send(`GET /sync?wait=25&since=${cursor}`);
    await hasLooked;
    return { reply };
  }

  return { send, ok, pull, catchUp, startWaiting };
}

export async function serverForFile(options = {}) {
  const server = await startRealServer({ clock, ...options });
  afterAll(server.close, 30_000);
  // The next file in this process shares the clock.
  afterAll(rewind);

  async function person(email = newAddress(), preferences = {}) {
    const { token, user } = await server.signIn(email, preferences);
    return { ...user, token, ...client(server.url, token) };
  }

  async function memberOf(owner) {
    const member = await person();
    await member.ok('POST /invites/accept', await owner.ok('POST /invites'));
    return { ...member, householdId: owner.householdId };
  }

  async function ownerWithPet(preferences = {}) {
    const owner = await person(newAddress(), preferences);
    const body = petBody();
    await owner.ok('POST /pets', body);
    return { owner, petId: body.pet.id };
  }

  async function family(preferences = {}) {
    const { owner, petId } = await ownerWithPet(preferences);
    return { owner, petId, member: await memberOf(owner) };
  }

  /** Every row, of any table, that holds one of `values`. */
  async function rowsHolding(...values) {
    const { rows: tables } = await server.pool.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const all = tables.map(
      ({ tablename }) => `select '${tablename} ' || t::text from ${tablename} t`,
    );
    const { rows } = await server.pool.query(
      `select line from (${all.join(' union all ')}) lines (line) where line like any($1) order by 1`,
      [values.map((value) => `%${value}%`)],
    );
    return rows.map(({ line }) => line);
  }

  const stranger = client(server.url);
  return { server, stranger, person, memberOf, ownerWithPet, family, rowsHolding };
}
