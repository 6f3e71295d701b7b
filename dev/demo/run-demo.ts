import { buildPreview } from '../stand-in/preview';
import { startStandIn, type StandIn } from '../stand-in/stand-in';
import { playHistory } from './history';
import { demoPages } from './pages';

interface DemoOptions {
  port: number;
  untilTheCoolerFires: number;
}

/** Keeps the demo's server and sensors going for as long as `visit` takes. */
export async function runDemo(
  { port, untilTheCoolerFires }: DemoOptions,
  visit: (server: StandIn) => Promise<unknown>,
): Promise<void> {
  await buildPreview();
  const server = await startStandIn(port);
  const leaving = new AbortController();
  try {
    const simulator = await playHistory(server, Date.now() + untilTheCoolerFires);
    server.mail.inbox.length = 0;
    server.pages = demoPages(server);
    server.runTimers();

    const reporting = simulator.keepReporting(leaving.signal).catch((error: unknown) => {
      if (!leaving.signal.aborted) throw error;
    });
    await Promise.all([reporting, visit(server).finally(() => leaving.abort())]);
  } finally {
    await server.stop();
  }
}
