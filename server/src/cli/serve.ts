import { once } from 'node:events';
import { pino } from 'pino';
import { buildApi } from '../http/build-api';
import { featureTimers } from '../http/features';
import { openServices } from '../platform/services';
import { readSettings } from '../platform/settings';
import { startTimers } from '../platform/timers';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const services = await openServices(settings, pino());
  try {
    const api = await buildApi(services);
    await api.listen({ host: settings.host, port: settings.port });
    const stopTimers = startTimers(services, featureTimers);

    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    await api.close();
    await stopTimers();
  } finally {
    await services.store.close();
  }
}
