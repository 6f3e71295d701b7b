import { SECOND } from '@domain/durations';
import { Mutex, noop, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { PeerEvents, Peers } from './peers';

const CHANNEL = 'wrenchline';
/** A notification carries less than 8,000 bytes. */
const PART_LENGTH = 7900;
const HEARTBEAT = SECOND;

/**
 * One connection listens, notifies and holds this process's claims. PostgreSQL ends it, and so
 * frees the claims, when the process dies or its heartbeat stops.
 */
export class PostgresPeers extends EventEmitter<PeerEvents> implements Peers {
  readonly #id = randomUUID();
  readonly #turn = new Mutex();
  #client: pg.Client | undefined;
  #heartbeat: NodeJS.Timeout | undefined;
  #beating = Promise.resolve();

  constructor(private readonly config: pg.ClientConfig) {
    super();
  }

  async join(): Promise<void> {
    await this.#connect();
    this.#heartbeat = setTimeout(() => {
      this.#beating = this.#beat()
        .catch(noop)
        .finally(() => this.#heartbeat?.refresh());
    }, HEARTBEAT);
  }

  async broadcast(message: string): Promise<void> {
    const encoded = Buffer.from(message).toString('base64');
    const parts = range(0, encoded.length, PART_LENGTH).map((start, index, { length }) =>
      [this.#id, length - index - 1, encoded.slice(start, start + PART_LENGTH)].join(' '),
    );
    // The notifications of one statement arrive together and in order.
    const statement = 'select pg_notify($1, part) from unnest($2::text[]) as part';
    await this.#query(statement, CHANNEL, parts).catch(noop);
  }

  async runUnlessClaimed(name: string, work: () => Promise<void>): Promise<void> {
    const key = 'hashtextextended($1, 0)';
    const { rowCount } = await this.#query(`select where pg_try_advisory_lock(${key})`, name);
    if (!rowCount) return;
    try {
      await work();
    } finally {
      await this.#query(`select pg_advisory_unlock(${key})`, name).catch(noop);
    }
  }

  async leave(): Promise<void> {
    clearTimeout(this.#heartbeat);
    this.#heartbeat = undefined;
    await this.#beating;
    if (this.#client) await this.#drop(this.#client);
  }

  async #beat(): Promise<void> {
    if (this.#client) {
      await this.#query('select');
    } else {
      await this.#connect();
      this.emit('reconnected');
    }
  }

  async #connect(): Promise<void> {
    const client = new pg.Client({ ...this.config, query_timeout: 10 * SECOND });
    const parts: string[] = [];
    client.on('error', () => void this.#drop(client));
    client.on('notification', ({ payload = '' }) => {
      const [sender, partsToCome, part = ''] = payload.split(' ');
      if (sender === this.#id) return;
      parts.push(part);
      if (partsToCome !== '0') return;
      this.emit('message', Buffer.from(parts.splice(0).join(''), 'base64').toString());
    });
    try {
      await client.connect();
      await client.query(`set idle_session_timeout = '30s'; listen ${CHANNEL}`);
      this.#client = client;
    } catch (error) {
      await this.#drop(client);
      throw error;
    }
  }

  async #query(statement: string, ...values: unknown[]): Promise<pg.QueryResult> {
    await this.#turn.acquire();
    const client = this.#client;
    try {
      if (!client) throw new Error('Connection terminated, and not yet made again.');
      return await client.query(statement, values);
    } catch (error) {
      // Nobody knows what a connection in this state has claimed.
      if (client) void this.#drop(client);
      throw error;
    } finally {
      this.#turn.release();
    }
  }

  #drop(client: pg.Client): Promise<void> {
    if (this.#client === client) this.#client = undefined;
    return client.end().catch(noop);
  }
}
