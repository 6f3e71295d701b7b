import type { Db } from '../db';
import type { Peers } from './peers';

/** Readers are apart from writers, so that a queue of writes never delays a screen. */
export interface Connections {
  readers: Db;
  writers: Db;
  peers: Peers;
}
