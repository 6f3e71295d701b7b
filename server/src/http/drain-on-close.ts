import { SECOND } from '@domain/durations';
import type { Api } from '../platform/routing';

const LONGEST_DRAIN = 20 * SECOND;

/** Lets the requests under way finish. Node alone would then wait out each one's keep-alive. */
export function drainOnClose(api: Api): void {
  const { server } = api;
  api.addHook('preClose', done => {
    if (server.listening) {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN);
      server.once('close', () => {
        clearInterval(sweep);
        clearTimeout(deadline);
      });
    }
    done();
  });
}
