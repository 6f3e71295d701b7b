import { id, idParams } from '@domain/api/fields';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../platform/routing';
import { letterAsHtml } from '../mail/letter';
import { directLink, linkedRecords } from './app-link';

/** These pages need no sign-in, so they read nothing: every id gets the same answer. */
export const appLinkRoutes: Routes = (api, { settings }) => {
  function handOver(reply: FastifyReply, subject: string, url: string): FastifyReply {
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .header('x-robots-tag', 'noindex')
      .send(
        letterAsHtml({
          subject,
          paragraphs: ['Tap the button on a phone that has the Wrenchline app.'],
          link: { label: 'Open the app', url },
          footnote: `No app yet? Ask your Admin for it, then sign in to ${settings.publicUrl}`,
        }),
      );
  }

  for (const [path, record] of Object.entries(linkedRecords)) {
    api.get(`/open/${path}/:id`, {
      config: { access: 'public' },
      schema: {
        summary: `A page that opens one ${record} in the app`,
        params: idParams,
        querystring: z.object({ org: id.optional() }),
      },
      handler: ({ params, query }, reply) =>
        handOver(
          reply,
          `Open this ${record}`,
          directLink({ settings, orgId: query.org }, `${path}/${params.id}`),
        ),
    });
  }

  // The bare address is in every invitation, and is the first thing that a host tries in a browser.
  for (const path of ['/', '/open/join']) {
    api.get(path, {
      config: { access: 'public' },
      schema: { summary: "A page that gives the app this server's address" },
      handler: (_request, reply) =>
        handOver(
          reply,
          'Join your team',
          `wrenchline://join?server=${encodeURIComponent(settings.publicUrl)}`,
        ),
    });
  }
};
