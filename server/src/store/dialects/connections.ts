import type { Db } from '../db';

/** Readers are apart from writers, so that a queue of writes never delays a screen. */
export interface Connections {
  readers: Db;
  writers: Db;
}
