import getPort, { clearLockedPorts } from 'get-port';

const PORTS_PER_PROCESS = 20;
const firstPort = 11_000 + (process.pid % 1000) * PORTS_PER_PROCESS;
let taken = 0;

/**
 * A port that stays free while a server starts or restarts: it is below those that the system
 * hands out, and each process has a range of its own.
 */
export function freePort(wanted = firstPort + (taken++ % PORTS_PER_PROCESS)): Promise<number> {
  clearLockedPorts();
  return getPort({ host: '127.0.0.1', port: wanted });
}
