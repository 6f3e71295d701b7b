import { SECOND } from '@domain/durations';
import { logins } from './people';
import { runDemo } from './run-demo';

const stopped = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

console.log('Building the app and a month of history…');
await runDemo(
  { port: Number(process.env.PORT ?? 4601), untilTheCoolerFires: 50 * SECOND },
  server => {
    console.log(`\nOpen ${server.address}\n`);
    for (const { role, email } of logins) console.log(`  ${role.padEnd(12)}${email}`);
    console.log('\nSign-in codes arrive in the inbox on that page.');
    console.log('The walk-in cooler is warming up, and opens an order within a minute.');
    console.log('Ctrl+C stops the demo. Nothing is kept.');
    return stopped;
  },
);
