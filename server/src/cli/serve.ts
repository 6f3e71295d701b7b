import { noop } from 'es-toolkit';
import type { Logger } from 'pino';
import { backUpBeforeUpgrade, backUpDaily } from '../features/backup/automatic-backups';
import { startMqtt } from '../features/mqtt/listen';
import { buildApi } from '../http/build-api';
import { featureTimers } from '../http/features';
import { createLog } from '../platform/log';
import type { Api } from '../platform/routing';
import { openServices } from '../platform/services';
import { readSettings, type Settings } from '../platform/settings';
import { startTimers } from '../platform/timers';
import { version } from '../platform/version';
import { ownFile } from '../store/sqlite-files';
import { describeLocation, unusable } from '../store/store';
import { greeting } from './greeting';
import { prepareDataDir } from './installation';

async function listen(api: Api, { host, port }: Settings): Promise<string> {
  const advice: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop what is using it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to one above 1023.`,
  };
  try {
    return await api.listen({ host, port });
  } catch (cause) {
    const { code = '' } = cause as NodeJS.ErrnoException;
    throw new Error(advice[code] ?? 'HOST must be an address of this machine.', { cause });
  }
}

/** The listeners stay, because under `npm start` one Ctrl-C arrives twice. */
function stopSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function run(settings: Settings, log: Logger): Promise<void> {
  const services = await openServices(settings, log);
  try {
    const stopping = stopSignal();
    const api = await buildApi(services);
    const address = await listen(api, settings);
    // Standard output is kept for the log's JSON.
    console.error(await greeting(services, address));
    log.info(
      { version, address, data: describeLocation(settings.database) },
      'Wrenchline is ready',
    );
    const stopTimers = startTimers(services, [...featureTimers, backUpDaily]);
    const stopMqtt = startMqtt(services);

    log.info({ signal: await stopping }, 'Finishing the work under way');
    await Promise.all([api.close(), stopTimers(), stopMqtt()]);
  } finally {
    await services.store.close();
  }
  log.info('Stopped');
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const { database, dataDir } = settings;
  const log = createLog();
  // Like the log, this may go to a disk that is full.
  process.stderr.on('error', noop);
  if (database.kind === 'postgres') return run(settings, log);

  await prepareDataDir(dataDir);
  await ownFile(database.file, async () => {
    await backUpBeforeUpgrade(database.file, log).catch((cause: unknown) => {
      throw unusable(database, cause);
    });
    await run(settings, log);
  });
}
