// People who call a backend directly, and a way to run the same tests against each backend.
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect } from 'vitest';
import type { SyncPage } from '@core/api/sync';
import type { Intent } from '@core/api/writes';
import { applyChanges } from '@core/model/applyChanges';
import { addPet, stamped } from '../sync/support/intents';
import { servers, type TestServer } from './servers';

export const newEmail = () => `${randomUUID()}@example.com`;

export const expectRefusal = (call: Promise<unknown>, code: string, field?: string) =>
  expect(call).rejects.toMatchObject({
    name: 'Refusal',
    problem: { code, ...(field && { field }) },
  });

/** The `server` handed to `tests` can be used once they are running. */
export function onEachBackend(tests: (server: TestServer) => void) {
  describe.each(['memory', 'real'] as const)('the %s backend', (name) => {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await servers[name]()), 60_000);
    afterAll(() => server.close(), 60_000);
    tests(server);
  });
}

export async function newPerson(server: TestServer) {
  const { token, user } = await server.signIn(newEmail());
  const calls = server.as(token);

  /** Folds in one page at a time, so a record sent before its pet would go missing. */
  async function pullAll(since?: string) {
    const pages: SyncPage[] = [await calls.pull({ since, wait: 0 })];
    while (pages.at(-1).more) pages.push(await calls.pull({ since: pages.at(-1).cursor, wait: 0 }));
    const files = pages.reduce((sofar, page) => applyChanges(sofar, page.changes), {});
    return { ...pages.at(-1), reset: pages[0].reset, pages, files };
  }

  const send = (intent: Intent, editedAt?: string) => calls.write(stamped(intent, editedAt));
  return { ...calls, user, pullAll, send };
}

export async function newOwner(server: TestServer) {
  const owner = await newPerson(server);
  const intent = addPet();
  await owner.send(intent);
  const petId = intent.pet.id;
  return { owner, pet: intent.pet, petId, file: async () => (await owner.pullAll()).files[petId] };
}

export async function newFamily(server: TestServer) {
  const household = await newOwner(server);
  const member = await newPerson(server);
  await member.acceptInvite((await household.owner.createInvite()).code);
  return { ...household, member };
}
