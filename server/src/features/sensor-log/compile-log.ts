import type { DayRangeQuery } from '@domain/api/day-range';
import type { Condition } from '@domain/rules/condition';
import type { Span } from '@domain/sensors/thinning';
import { sortBy } from 'es-toolkit';
import { type Days, requireDays } from '../../platform/days';
import { requireOwned } from '../../platform/ownership';
import type { MemberView } from '../../platform/scope';
import type { Row } from '../../store/db';
import { getOrganization } from '../../store/queries/organizations';
import { selectWatches } from '../../store/queries/rule-states';
import type { SensorWithState } from '../../store/queries/sensors';
import { requireSensor } from '../sensors/read-sensors';
import { requireListable } from './entry-limit';
import { findExcursions, type LoggedExcursion } from './excursions';
import { type Survey, surveyReadings } from './survey-readings';

export interface SensorLog extends Survey {
  organizationName: string;
  asset: Row<'assets'>;
  sensor: SensorWithState;
  period: Days;
  conditions: Condition[];
  /** The span of one that has not ended reaches as far as anything is known. */
  excursions: (LoggedExcursion & Span)[];
  madeAt: number;
  madeBy: string;
}

export async function compileLog(
  view: MemberView,
  sensorId: string,
  query: DayRangeQuery,
): Promise<SensorLog> {
  const sensor = await requireSensor(view, sensorId);
  const period = requireDays(query, sensor.timeZone, view.now);
  const watches = await selectWatches(view.db, [sensor.key]);
  const excursions = await findExcursions(view, sensor, watches, period);
  const survey = await surveyReadings(view, sensor, period);
  requireListable(survey.gaps, 'gaps');
  const knownUntil = sensor.reportsOnChange ? view.now : (sensor.lastReadingAt ?? view.now);

  return {
    ...survey,
    organizationName: (await getOrganization(view.db, view.orgId)).name,
    asset: await requireOwned(view, 'assets', sensor.assetId),
    sensor,
    period,
    conditions: sortBy(
      watches.map(watch => watch.condition),
      ['threshold'],
    ),
    excursions: excursions.map(excursion => ({
      ...excursion,
      from: excursion.startedAt,
      to: excursion.endedAt ?? Math.max(excursion.startedAt, knownUntil),
    })),
    madeAt: view.now,
    madeBy: view.caller.displayName,
  };
}
