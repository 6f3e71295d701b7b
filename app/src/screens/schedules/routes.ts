import { can } from '@domain/permissions';
import { CalendarClockIcon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { ScheduleDetailScreen } from './detail/ScheduleDetailScreen';
import { ScheduleFormScreen } from './form/ScheduleFormScreen';
import { ArchivedSchedulesScreen } from './list/ArchivedSchedulesScreen';
import { SchedulesScreen } from './list/SchedulesScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Schedules: undefined;
  }
  interface ScreenParams {
    ScheduleDetail: { id: string };
    ScheduleForm: { id?: string; assetId?: string } | undefined;
    ArchivedSchedules: undefined;
  }
}

export const schedules: Feature = {
  tabs: {
    Schedules: {
      component: SchedulesScreen,
      icon: CalendarClockIcon,
      entry: role =>
        can(role, 'manageSchedules') ? { place: 'organisation', label: 'schedules.title' } : null,
    },
  },
  screens: {
    ScheduleDetail: ScheduleDetailScreen,
    ScheduleForm: ScheduleFormScreen,
    ArchivedSchedules: ArchivedSchedulesScreen,
  },
};
