import type { Mailbox } from '@goodcheck/test/fakes/mailbox';
import type { FastifyPluginCallback } from 'fastify';
import { cardHtml, escape, pageHtml } from './html';

/** One card of controls on the dev page. */
export interface Panel {
  title: string;
  status: () => string;
  /** By label, which is unique on the page. */
  buttons: Record<string, () => unknown>;
}

function panelHtml({ title, status, buttons }: Panel): string {
  const controls = Object.keys(buttons).map(
    (label) =>
      `<button formaction="/dev/press/${encodeURIComponent(label)}">${escape(label)}</button>`,
  );
  return cardHtml(
    title,
    [status()],
    `<form method="post" enctype="text/plain">${controls.join('')}</form>`,
  );
}

export const devPage: FastifyPluginCallback<{
  appUrl: string;
  panels: Panel[];
  mailbox: Mailbox;
}> = (app, { appUrl, panels, mailbox }, done) => {
  app.get('/dev', (_, reply) =>
    reply.type('text/html').send(pageHtml('Controls', appUrl, panels.map(panelHtml))),
  );

  app.post<{ Params: { label: string } }>('/dev/press/:label', async ({ params }, reply) => {
    const buttons = new Map(panels.flatMap((panel) => Object.entries(panel.buttons)));
    await buttons.get(params.label)?.();
    return reply.redirect('/dev', 303);
  });

  app.get('/dev/mail', (_, reply) => {
    const cards = mailbox.mail.map(({ to, subject, text }) =>
      cardHtml(subject, [`To ${to}`, text]),
    );
    if (cards.length === 0)
      cards.push(
        cardHtml('No mail yet', ['Sign in with any address, and its code shows up here.']),
      );
    return reply
      .type('text/html')
      .header('refresh', 5)
      .send(pageHtml('Mailbox', appUrl, cards));
  });

  // After `npm start` on this port, its service worker would show the app in place of these pages.
  app.get('/service-worker.js', (_, reply) =>
    reply.type('text/javascript').send(`skipWaiting();
      onactivate = async () => {
        await registration.unregister();
        for (const page of await clients.matchAll()) page.navigate(page.url);
      };`),
  );

  done();
};
