import { EventEmitter } from 'node:events';

export type FaultKind =
  /** Holds the request until the faults are cleared. */
  | 'delay'
  /** Answers with `status`. The server never sees the request. */
  | 'fail'
  /** Answers 409, with the order as it stands when the request names one. */
  | 'conflict'
  /** The server acts on the request, and the connection breaks before the reply. */
  | 'drop-reply'
  /** Answers 200 with a Wi-Fi sign-in page. */
  | 'captive-portal'
  /** Breaks the connection before the server sees anything. */
  | 'offline';

interface FaultOptions {
  /** Tried on lines such as `POST /work-orders/ID/events`. Without it, every request. */
  on?: RegExp;
  times?: number;
  status?: number;
}

export type Fault = Required<FaultOptions> & { kind: FaultKind };

export class FaultSwitch extends EventEmitter<{ added: [Fault]; cleared: [] }> {
  #faults: Fault[] = [];

  add(kind: FaultKind, { on = /./, times = Infinity, status = 500 }: FaultOptions = {}): void {
    const fault = { kind, on, times, status };
    this.#faults.push(fault);
    this.emit('added', fault);
  }

  clear(): void {
    this.#faults = [];
    this.emit('cleared');
  }

  /** Uses up one turn of the first fault that applies. */
  take(requestLine: string): Fault | undefined {
    const fault = this.#faults.find(({ on, times }) => times > 0 && on.test(requestLine));
    if (fault) fault.times -= 1;
    return fault;
  }
}
