import { EventEmitter } from 'node:events';

export interface PeerEvents {
  message: [message: string];
  /** After a time in which messages were lost, in both directions. */
  reconnected: [];
}

/** The other server processes that share the database. */
export interface Peers extends EventEmitter<PeerEvents> {
  join(): Promise<void>;
  /** Reaches those that are connected at this moment, and never fails. */
  broadcast(message: string): Promise<void>;
  /** Skips `work` while another process is running the work of that name. */
  runUnlessClaimed(name: string, work: () => Promise<void>): Promise<void>;
  leave(): Promise<void>;
}

export function noPeers(): Peers {
  const nothing = () => Promise.resolve();
  return Object.assign(new EventEmitter<PeerEvents>(), {
    join: nothing,
    broadcast: nothing,
    runUnlessClaimed: (_name: string, work: () => Promise<void>) => work(),
    leave: nothing,
  });
}
