// Neither the log nor the reply to a failure holds anything that a person typed or was sent.
import { expect, it, onTestFinished } from 'vitest';
import { feedBody, petBody } from '../../__tests__/support/bodies';
import { newAddress, serverForFile } from '../../__tests__/support/harness';

let log = '';
const { server, stranger, ownerWithPet } = await serverForFile({
  logger: { level: 'trace', stream: { write: (line) => (log += line) } },
});

function expectNotLogged(...secrets) {
  for (const secret of secrets) expect(log).not.toContain(secret);
}

it('logs routes, and not the secrets in their URLs, headers or bodies', async () => {
  const { owner } = await ownerWithPet();
  const invite = await owner.ok('POST /invites');
  const mail = server.mails.at(-1);
  await stranger.send(`GET /sign-in?token=${mail.token}`);
  await stranger.send(`GET /join?code=${invite.code}`);
  await stranger.send(`GET /%zz?code=${invite.code}`);
  await stranger.send('POST /auth/email', `{"email":${owner.email}}`);

  expect(log).toContain('"route":"/invites"');
  expectNotLogged(owner.email, owner.token, invite.code, mail.token, 'Miso', '"127.0.0.1"');
  expect(log).not.toMatch(new RegExp(`[" ]${mail.code}[" ]`));
});

it('logs where a query failed, and none of its values', async () => {
  const { owner, petId } = await ownerWithPet();
  const email = `broken-${newAddress()}`;
  await server.pool.query(`
    alter table feeds add constraint broken_feeds check (note is null);
    alter table pets add constraint broken_pets check (name <> 'Tofu');
    alter table sign_in_mails add constraint broken_mails check (email not like 'broken%');
  `);

  for (const [route, body] of [
    ['POST /entries', feedBody(petId, { note: 'Was sick\n    at the groomer' })],
    ['POST /pets', petBody({ id: petId, name: 'Tofu' })],
    ['POST /auth/email', { email }],
  ]) {
    expect((await owner.send(route, body)).body).toEqual({
      error: { code: 'server_error', message: 'Something went wrong on the server' },
    });
  }
  expect(log).toMatch(/store\.ts.*"code":"23514".*"constraint":"broken_feeds"/);
  expectNotLogged('Was sick', 'groomer', 'Tofu', email);
});

it('logs that a mail was turned down, and not to whom', async () => {
  const email = newAddress();
  server.smtp.setRefusing(true);
  onTestFinished(() => server.smtp.setRefusing(false));
  await stranger.send('POST /auth/email', { email });

  expect(log).toContain('"responseCode":550');
  expectNotLogged(email);
});
