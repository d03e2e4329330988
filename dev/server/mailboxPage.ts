// The mailbox as a web page. It shows each mail's text, escaped, and never its HTML.
import escapeHtml from 'escape-html';
import { corner, palettes, space } from '@/theme/tokens';
import type { Mail } from '../../server/mail/mailer';

export interface ReceivedMail extends Mail {
  receivedAt: Date;
}

const LINK = /((?:https?|tuckwell):\/\/\S+)/;

const { page, card, hairline, ink, inkSoft, inkQuiet } = palettes.dark;
const STYLE = `
  body { max-width: 480px; margin: auto; padding: ${space.xl}px; background: ${page}; color: ${ink};
    font: 14px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  header { display: flex; align-items: center; justify-content: space-between }
  header a { padding: ${space.md}px 0 }
  article { margin-top: ${space.lg}px; padding: ${space.lg}px; background: ${card};
    border: 1px solid ${hairline}; border-radius: ${corner.medium}px }
  h1 { margin: 0; font-size: 24px }
  h2 { margin: 0; font-size: 16px }
  p { margin: 0; color: ${inkQuiet} }
  pre { margin: ${space.md}px 0 0; color: ${inkSoft}; font: inherit; white-space: pre-wrap }
  a { color: ${ink} }`;

/** Splitting at a captured pattern leaves the links in the odd places. */
const withLinks = (text: string) =>
  text
    .split(LINK)
    .map((part) => escapeHtml(part))
    .map((part, index) => (index % 2 ? `<a href="${part}">${part}</a>` : part))
    .join('');

const article = ({ to, subject, text, receivedAt }: ReceivedMail) => `
  <article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}</p>
    <pre>${withLinks(text.trim())}</pre>
  </article>`;

export const mailboxPage = (mails: ReceivedMail[]) => `<!doctype html>
<html lang="en">
<head>
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <link rel="icon" href="data:,">
  <title>Dev mailbox</title>
  <style>${STYLE}</style>
</head>
<body>
  <header><h1>Dev mailbox</h1><a href="">Refresh</a></header>
  <p>${mails.length > 0 ? 'Newest first.' : 'No mail yet. Ask the app for a sign-in mail.'}</p>
  ${mails.map(article).join('')}
</body>
</html>
`;
