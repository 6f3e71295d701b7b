import type { Reading } from '@domain/rules/condition';
import type { Row } from '../../store/db';
import type { Flag } from '../../store/flag';
import type { Firing } from './findings';

/** A threshold alert with the reading that an order for it would keep as evidence. */
export interface Incident extends Pick<
  Row<'alerts'>,
  'id' | 'sensorId' | 'startedAt' | 'firedAt' | 'endedAt'
> {
  ruleId: string;
  peak: number;
  trigger: Reading;
  late?: Flag;
}

export function incidentOf({ alertId, watch, run }: Firing): Incident {
  const { startedAt, firedAt, endedAt, peak } = run;
  const { value, recordedAt } = run.trigger ?? run.latest;
  const { ruleId, sensorId } = watch;
  const trigger = { value, recordedAt };
  return { id: alertId, ruleId, sensorId, startedAt, firedAt, endedAt, peak, trigger };
}
