import type { MailMessage } from '@sagitta/server/infrastructure/mail/Mailer.ts';
import escapeHtml from 'escape-html';
import type { RequestHandler } from 'express';

export function createMailboxHandler(messages: MailMessage[]): RequestHandler {
  return (_request, response) => {
    response.set('Cache-Control', 'no-store').format({
      html: () => response.send(renderMailbox(messages)),
      json: () => response.json({ items: messages }),
    });
  };
}

function renderMailbox(messages: MailMessage[]): string {
  const articles = messages.map(
    ({ to, subject, text }) =>
      `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`,
  );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sagitta development mailbox</title>
<style>
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; background: #0d0d0d; color: #fafafa; font: 15px/1.5 system-ui }
  article { margin: 0.5rem 0; padding: 1rem; border-radius: 1rem; background: #191919 }
  h2 { margin: 0; color: #46b7c6; font-size: 17px }
  p { margin: 0; color: #a6a6a6 }
  pre { margin-bottom: 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>Development mailbox</h1>
${articles.join('\n') || '<p>No messages yet. Sign in, then reload this page.</p>'}
</html>`;
}
