// What a mail says never becomes markup on the mailbox page.
import { expect, test } from 'vitest';
import { mailboxPage } from '../mailboxPage';

test('shows mail as text, with only its web and app links live', () => {
  const markup = '<img src=x>';
  const text = `${markup} javascript:void(0) http://localhost/?a="b"`;
  const page = mailboxPage([
    { to: markup, subject: markup, text, html: markup, receivedAt: new Date() },
  ]);
  expect(page).not.toContain('<img');
  expect(page).not.toContain('href="javascript');
  expect(page).toContain('<a href="http://localhost/?a=&quot;b&quot;">');
});
