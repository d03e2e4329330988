// Each test gets the real server on a database of its own, serving the production web build,
// and fails if the app logs an error.
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { write } from '@core/api/writes';
import { createHttpBackend } from '@/services/httpBackend';
import { biscuitOnADiet } from '../support/biscuit';
import { startRealServer } from '../support/realServer';
import { storageWith } from '../support/signedInPage';
import { phoneOn } from './phone';

export { expect };

/** Chromium's own note of a refused or cut-off request. */
const NETWORK_NOTE = /^Failed to load resource/;

const TABS = { Pets: '/my-pets', Today: '/today', Household: '/people', Settings: '/settings' };

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  /** Part of an error that the test brings about. */
  expectedError: [null, { option: true }],

  /** A Tuesday morning. The app takes its time from the server. */
  startsAt: ['2027-03-09T08:00:00Z', { option: true }],

  async time({ startsAt }, provide) {
    let aheadMs = Date.parse(startsAt) - Date.now();
    await provide({
      now: () => new Date(Date.now() + aheadMs),
      passHours: (hours) => (aheadMs += hours * 3_600_000),
    });
  },

  async server({ time, serverOptions }, provide) {
    const webRoot = resolve(process.env.WEB_ROOT ?? 'dist/web');
    const server = await startRealServer({ webRoot, clock: time.now, ...serverOptions });
    await provide(server);
    await server.close();
  },

  async newPhone({ browser, server, expectedError }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (thrown) => errors.push(thrown.error().message));
      context.on('console', (line) => {
        if (line.type() === 'error' && !NETWORK_NOTE.test(line.text())) errors.push(line.text());
      });
      const phone = phoneOn(await context.newPage());
      return Object.assign(phone, {
        async signIn(email) {
          if (!phone.page.url().endsWith('/welcome')) await phone.page.goto('/');
          await phone.askForMail(email);
          await phone.type('Six-digit code', server.smtp.lastMailTo(email).code);
          await phone.tap('Sign in');
          await phone.page.waitForURL('/my-pets');
          return phone;
        },
      });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors.filter((error) => !expectedError || !error.includes(expectedError))).toEqual([]);
  },

  /** Someone who acts through the API, to set a scene or to be the other end of one. */
  async person({ server, time, timezoneId }, provide) {
    await provide(async (displayName, preferences = { timeZone: timezoneId }) => {
      const email = `${displayName.toLowerCase()}@example.com`;
      const { token, user } = await server.signIn(email, preferences);
      const api = createHttpBackend(server.url).as(token);
      const now = () => time.now().toISOString();
      const send = (intent) =>
        api.write(write.parse({ writeId: randomUUID(), editedAt: now(), ...intent }));
      const log = (entry) =>
        send({ type: 'saveEntry', entry: { id: randomUUID(), at: now(), ...entry } });
      const stored = async (name) =>
        (await api.pull({ wait: 0 })).changes.flatMap(({ collection, record }) =>
          collection === name ? record : [],
        );
      async function weighEvery(days, petId, ...kgs) {
        for (const kg of kgs) {
          time.passHours(days * 24);
          await log({ petId, kind: 'weight', kg });
        }
      }
      await send({ type: 'saveProfile', displayName });
      return { email, user, api, send, log, stored, weighEvery };
    });
  },

  /** Biscuit's owner. */
  async ann({ person, time }, provide) {
    const ann = await person('Ann');
    const petId = randomUUID();
    for (const intent of biscuitOnADiet(petId, time.now().toISOString())) await ann.send(intent);
    await provide({ ...ann, petId });
  },

  /** Another dog like Biscuit, once Ann has Pro. */
  async addPet({ ann, time }, provide) {
    await provide(async (name) => {
      const petId = randomUUID();
      for (const intent of biscuitOnADiet(petId, time.now().toISOString(), name))
        await ann.send(intent);
      return petId;
    });
  },

  /** A member of Ann's household. */
  async sam({ person, ann }, provide) {
    const sam = await person('Sam');
    await sam.api.acceptInvite((await ann.api.createInvite()).code);
    await provide(sam);
  },

  /** A new device that this person has just signed in on. */
  async phoneOf({ newPhone, server }, provide) {
    await provide(async ({ email }, tab = 'Today', options?) => {
      const storageState = storageWith(server.url, await server.signIn(email));
      const phone = await newPhone({ storageState, ...options });
      await phone.page.goto(TABS[tab]);
      await phone.page.getByRole('tablist').waitFor({ state: 'attached' });
      return phone;
    });
  },
});
