import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { expect, test } from './fixtures';

async function isToldThatMailIsDown(phone) {
  await phone.page.goto('/');
  await phone.type('E-mail', 'noor@example.com');
  await phone.tap('Continue with e-mail');
  await expect(phone.page.getByRole('alert')).toContainText('We could not send the mail just now', {
    timeout: 60_000,
  });
  await phone.seesNo('Check your mail');
  await expect(phone.field('E-mail')).toHaveValue('noor@example.com');
}

test("with the mail server's port closed, sign-in says so", async ({ newPhone, server }) => {
  await server.smtp.close();
  await isToldThatMailIsDown(await newPhone());
});

test('with a mail server that accepts and never answers, sign-in says so', async ({
  newPhone,
  server,
}) => {
  await server.smtp.close();
  const callers: Socket[] = [];
  const silent = createServer((socket) => callers.push(socket.on('error', () => {})));
  await once(silent.listen(Number(new URL(server.smtp.url).port), '127.0.0.1'), 'listening');
  try {
    await isToldThatMailIsDown(await newPhone());
    expect(callers).toHaveLength(1);
  } finally {
    for (const socket of callers) socket.destroy();
    silent.close();
  }
});
