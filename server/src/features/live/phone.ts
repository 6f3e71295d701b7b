import { serverMessageSchema, type ServerMessage } from '@domain/api/live';
import type { WebSocket } from '@fastify/websocket';

const MOST_UNSENT_BYTES = 256 * 1024;

/** One member's open connection. */
export class Phone {
  watchedSensorIds: string[] = [];
  #hasAnswered = true;

  constructor(
    readonly socket: WebSocket,
    readonly memberId: string,
    readonly sessionId: string,
  ) {
    socket.on('pong', () => (this.#hasAnswered = true));
  }

  /** A phone that can't keep up is cut off. It catches up by fetching when it reconnects. */
  send(message: ServerMessage): void {
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(serverMessageSchema.encode(message)));
  }

  /** A phone that loses its signal never says goodbye. */
  checkPulse(): void {
    if (!this.#hasAnswered) {
      this.socket.terminate();
      return;
    }
    this.#hasAnswered = false;
    this.socket.ping();
    this.send({ type: 'heartbeat' });
  }
}
