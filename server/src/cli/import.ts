import {
  dateOrders,
  decimalMarks,
  MAX_IMPORT_BYTES,
  readingImportQuery,
  type ReadingReport,
  recordImportQuery,
  type RecordKind,
  recordKinds,
} from '@domain/api/imports';
import { foldCase } from '@domain/fold-case';
import { Command, Option } from 'commander';
import { mapValues } from 'es-toolkit';
import { readFile, stat } from 'node:fs/promises';
import type { z } from 'zod';
import { importReadings } from '../features/imports/import-readings';
import { importRecords } from '../features/imports/import-records';
import { invalid } from '../platform/refusal';
import { actAs, type Actor } from '../platform/scope';
import type { Services } from '../platform/services';
import { readSettings } from '../platform/settings';
import { selectAll } from '../store/queries/imports';
import { selectActiveAdmins } from '../store/queries/installation';
import { findSensorByDevice } from '../store/queries/sensors';
import {
  describeReadings,
  describeRecords,
  describeUnits,
  inCommandTerms,
  withProgress,
} from './import-output';
import { withServices } from './installation';

interface Options {
  as?: string;
  organization?: string;
  site?: string;
  sensor?: string;
  dryRun?: true;
  ignoreUnit?: true;
}

type Job = (importer: Actor, file: Buffer, options: Options) => Promise<string>;

function parseOptions<Query>(schema: z.ZodType<Query>, options: Options): Query {
  const { data, error } = schema.safeParse(mapValues(options, String));
  if (!error) return data;
  throw invalid(
    Object.fromEntries(error.issues.map(({ path, message }) => [String(path[0]), message])),
  );
}

/** The audit log names a person, so the command acts as one of the Admins. */
async function findImporter(services: Services, options: Options): Promise<Actor> {
  const fits = (name: string, wanted = name): boolean => foldCase(name) === foldCase(wanted);
  const admins = await selectActiveAdmins(services.store.read);
  const [admin, another] = admins.filter(
    ({ email, organizationName }) =>
      fits(email, options.as) && fits(organizationName, options.organization),
  );
  if (admin && !another) return actAs(services, admin);
  if (admins.length === 0) throw new Error('Create an organisation in the app first.');
  const choices = admins.map(one => `  --as ${one.email} --organization "${one.organizationName}"`);
  throw new Error(['Say which Admin is importing:', ...choices].join('\n'));
}

function action(job: Job): (path: string, options: Options) => Promise<void> {
  return async (path, options) => {
    if ((await stat(path)).size > MAX_IMPORT_BYTES) {
      throw new Error(`${path} is over the limit of ${MAX_IMPORT_BYTES / 2 ** 20} MB.`);
    }
    const outcome = await withServices(readSettings(process.env), async services =>
      job(await findImporter(services, options), await readFile(path), options),
    ).catch(inCommandTerms);
    console.log(options.dryRun ? `Dry run: nothing was written.\n${outcome}` : outcome);
  };
}

function recordsJob(kind: RecordKind): Job {
  return async (importer, file, options) => {
    const query = parseOptions(recordImportQuery, options);
    if (options.site) {
      const wanted = foldCase(options.site);
      const sites = await importer.view(({ db, orgId }) => selectAll(db, 'sites', orgId));
      query.siteId = sites.find(site => site.foldedName === wanted && !site.archivedAt)?.id;
      if (!query.siteId) throw new Error(`No site is called ${options.site}.`);
    }
    return describeRecords(await withProgress(() => importRecords(importer, kind, file, query)));
  };
}

const readingsJob: Job = async (importer, file, options) => {
  const query = parseOptions(readingImportQuery, options);
  const { sensor: device = '' } = options;
  const sensor = await importer.view(({ db, orgId }) => findSensorByDevice(db, orgId, device));
  if (!sensor) throw new Error(`No sensor has the device ID ${device}.`);

  function approve({ unitMismatch: units }: ReadingReport): void {
    if (!units || query.dryRun || options.ignoreUnit || (query.convert && units.canConvert)) return;
    throw new Error(
      `${describeUnits(units)} Add ${units.canConvert ? '--convert, or ' : ''}--ignore-unit to store the numbers as they are.`,
    );
  }
  const report = await withProgress(onProgress =>
    importReadings(importer, sensor.id, file, query, { approve, onProgress }),
  );
  return describeReadings(report);
};

export function importCommand(): Command {
  const command = new Command('import').description(
    'import assets, sensors or readings from CSV or XLSX, also while the server runs',
  );
  const subcommand = (name: string): Command =>
    command
      .command(`${name} <file>`)
      .option('--dry-run', 'show what would happen, and write nothing')
      .option('--as <email>', 'the Admin to name in the audit log, if there are several')
      .option('--organization <name>', 'if there are several')
      .option('--sheet <name>', 'of a workbook (default: the one that fits best)');

  for (const kind of recordKinds) {
    subcommand(kind)
      .description(`add or update ${kind}, all or nothing`)
      .option('--site <name>', 'for rows that name no site')
      .option('--columns <pairs>', 'correct how columns are matched, such as 2:name,7:none')
      .action(action(recordsJob(kind)));
  }
  subcommand('readings')
    .description("add a data logger's file to a sensor's history")
    .requiredOption('--sensor <device-id>', 'the sensor, by its device ID')
    .option('--column <heading>', 'the start of the heading of the values')
    .option('--time-zone <zone>', "such as Europe/Dublin or UTC+1 (default: the site's)")
    .addOption(new Option('--date-order <order>', 'of day, month and year').choices(dateOrders))
    .addOption(new Option('--decimal-mark <mark>', 'in the values').choices(decimalMarks))
    .option('--convert', "turn °F into the sensor's °C, or the reverse")
    .option('--ignore-unit', "store the numbers although the file's unit is not the sensor's")
    .action(action(readingsJob));
  return command;
}
