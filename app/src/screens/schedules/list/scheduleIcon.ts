import type { Schedule } from '@domain/api/schedules';
import { assetIcon, CalendarClockIcon } from '../../../components/icons';

export const scheduleIcon = ({
  assetCategory,
  assetName,
}: Pick<Schedule, 'assetCategory' | 'assetName'>) =>
  assetName ? assetIcon(assetCategory ?? '', assetName) : CalendarClockIcon;
