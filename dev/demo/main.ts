import { SECOND } from '@domain/durations';
import { buildPreview } from '../stand-in/preview';
import { startStandIn } from '../stand-in/stand-in';
import { playHistory } from './history';
import { demoPages } from './pages';
import { logins } from './people';

const UNTIL_THE_COOLER_FIRES = 50 * SECOND;

const stopping = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());

console.log('Building the app and a month of history…');
await buildPreview();
const server = await startStandIn(Number(process.env.PORT ?? 4601));
try {
  const simulator = await playHistory(server, Date.now() + UNTIL_THE_COOLER_FIRES);
  server.mail.inbox.length = 0;
  server.pages = demoPages(server);
  server.runTimers();

  console.log(`\nOpen ${server.address}\n`);
  for (const { role, email } of logins) console.log(`  ${role.padEnd(12)}${email}`);
  console.log('\nSign-in codes arrive in the inbox on that page.');
  console.log('The walk-in cooler is warming up, and opens an order within a minute.');
  console.log('Ctrl+C stops the demo. Nothing is kept.');

  await simulator.keepReporting(stopping.signal);
} catch (error) {
  if (!stopping.signal.aborted) throw error;
} finally {
  await server.stop();
}
