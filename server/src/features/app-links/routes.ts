import { idParams } from '@domain/api/fields';
import type { FastifyReply } from 'fastify';
import type { Routes } from '../../platform/routing';
import { letterAsHtml } from '../mail/letter';

const records = { 'work-orders': 'work order', assets: 'asset', alerts: 'alert' };

/** These pages need no sign-in, so they read nothing: every id gets the same answer. */
export const appLinkRoutes: Routes = (api, { settings }) => {
  function handOver(reply: FastifyReply, subject: string, path: string): FastifyReply {
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .header('x-robots-tag', 'noindex')
      .send(
        letterAsHtml({
          subject,
          paragraphs: ['Tap the button on a phone that has the Wrenchline app.'],
          link: { label: 'Open the app', url: `wrenchline://${path}` },
          footnote: `No app yet? Ask your Admin for it, then sign in to ${settings.publicUrl}`,
        }),
      );
  }

  for (const [path, record] of Object.entries(records)) {
    api.get(`/open/${path}/:id`, {
      config: { access: 'public' },
      schema: { summary: `A page that opens one ${record} in the app`, params: idParams },
      handler: ({ params }, reply) =>
        handOver(reply, `Open this ${record}`, `${path}/${params.id}`),
    });
  }

  api.get('/open/join', {
    config: { access: 'public' },
    schema: { summary: "A page that gives the app this server's address" },
    handler: (_request, reply) =>
      handOver(reply, 'Join your team', `join?server=${encodeURIComponent(settings.publicUrl)}`),
  });
};
