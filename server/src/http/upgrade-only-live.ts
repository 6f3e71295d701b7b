import { LIVE_PATH } from '@domain/api/live';
import { IncomingMessage } from 'node:http';

/**
 * Once a server has a WebSocket, Node drops the body of every request that offers an upgrade, and
 * Java's HTTP client offers one (`h2c`) with each reading. Node 20 has no `shouldUpgradeCallback`.
 */
export class UpgradeOnlyLive extends IncomingMessage {
  get upgrade(): boolean {
    return this.url === LIVE_PATH && this.method === 'GET' && 'upgrade' in this.headers;
  }

  set upgrade(_isOffered: boolean) {
    // The getter decides.
  }
}
