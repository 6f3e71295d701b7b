import { join } from 'node:path';
import sirv from 'sirv';
import { latestSignInCode } from '../rig/mail-catcher';
import { previewPages } from '../stand-in/preview';
import type { Pages, StandIn } from '../stand-in/stand-in';
import { logins } from './people';

const SHOWN_MAILS = 30;

/** The page round the phone, and what it asks for. */
export function demoPages({ mail, faults }: StandIn): Pages {
  const page = sirv(join(import.meta.dirname, 'page'), { dev: true });
  const preview = previewPages();
  let hasSignal = true;

  return (request, response, next) => {
    if (request.url !== '/demo') {
      page(request, response, () => preview(request, response, next));
      return;
    }
    if (request.method === 'POST') {
      hasSignal = !hasSignal;
      if (hasSignal) faults.clear();
      else faults.add('offline');
    }
    const inbox = mail.inbox
      .map((caught, id) => ({ ...caught, id, code: latestSignInCode([caught]) }))
      .slice(-SHOWN_MAILS);
    response.writeHead(200, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ logins, inbox, hasSignal }));
  };
}
